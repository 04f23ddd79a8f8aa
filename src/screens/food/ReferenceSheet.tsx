import { useState } from 'react';

import { Card } from '../../components/Card';
import { SearchField } from '../../components/form/Field';
import { Note } from '../../components/Note';
import { Row } from '../../components/Rows';
import { Sheet } from '../../components/sheet/Sheet';
import { closeSheet } from '../../components/sheet/SheetHost';
import { DEFAULTS } from '../../domain/model/defaults';
import { foodSnapshot } from '../../domain/nutrition/snapshots';
import { copyOfReference, type ReferenceFood } from '../../domain/reference/reference';
import { searchReference } from '../../domain/search/referenceSearch';
import { basicsText } from '../../domain/text/portionText';

const SHOWN = 8;

/** A packet's name often has words that the reference lacks, so they are dropped from its end until something is found. */
function startingQuery(name: string): string {
  const words = name.trim().split(/\s+/);
  while (words.length > 1 && searchReference(words.join(' ')).length === 0) words.pop();
  return words.join(' ');
}

/** Chooses the reference food that fills a form's blank fields. */
export function ReferenceSheet({ name, onChoose }: { name: string; onChoose(food: ReferenceFood): void }) {
  const [query, setQuery] = useState(() => startingQuery(name));
  const found = searchReference(query).slice(0, SHOWN);
  return (
    <Sheet title="Заполнить из справочника" detail="Только пустые поля. Значения на 100 г">
      <SearchField value={query} onChangeText={setQuery} />
      <Card>
        {found.map((food) => (
          <Row
            key={food.id}
            testID="pick-reference"
            title={food.name}
            detail={`${food.estimated ? '≈ ' : ''}${basicsText([{ ...foodSnapshot(copyOfReference(food, DEFAULTS.nutrients)), grams: 100 }])}`}
            onPress={() => {
              closeSheet();
              onChoose(food);
            }}
          />
        ))}
      </Card>
      {found.length === 0 && query.trim() !== '' && <Note icon="search-off">Такого нет. Попробуйте другое слово</Note>}
    </Sheet>
  );
}

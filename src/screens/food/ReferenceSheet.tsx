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

/** Chooses the reference food that fills a form's blank fields. */
export function ReferenceSheet({ name, onChoose }: { name: string; onChoose(food: ReferenceFood): void }) {
  const [query, setQuery] = useState(name);
  const found = searchReference(query, SHOWN);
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

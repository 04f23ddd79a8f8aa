import { AppText } from '../../components/AppText';
import { Button } from '../../components/Buttons';
import { Card } from '../../components/Card';
import { Note } from '../../components/Note';
import { Fact } from '../../components/Rows';
import { Heading } from '../../components/Title';
import { importPreview } from '../../domain/backup/preview';
import type { Backup } from '../../domain/backup/read';
import { formatInstant } from '../../domain/lib/dates';
import { formatFigure } from '../../domain/lib/numbers';
import { useDiaryOnce } from '../../hooks/useDiary';
import type { ImportMode } from '../../state/transfer';

/** What the file holds and what each choice would do. This is the confirmation, so the buttons act at once. */
export function ImportPreview({ backup, onApply }: { backup: Backup; onApply(mode: ImportMode): void }) {
  const rows = useDiaryOnce((diary) => importPreview(diary, backup.contents));
  const removed = rows
    .filter((row) => row.removed > 0)
    .map((row) => `${row.name.toLowerCase()} — ${formatFigure(row.removed)}`);
  return (
    <>
      <Heading>{backup.exportedAt ? `В файле от ${formatInstant(backup.exportedAt)}` : 'В файле'}</Heading>
      <Card className="gap-2 p-4">
        {rows.map(({ name, inFile, here }) => (
          <Fact key={name} name={name}>{`${formatFigure(inFile)} (сейчас ${formatFigure(here)})`}</Fact>
        ))}
      </Card>
      <Card className="gap-3 p-4">
        <AppText tone="soft">
          При объединении ничего не удаляется, поэтому вернётся и то, что вы удалили после создания файла. Из двух
          версий одной записи остаётся более новая.
        </AppText>
        <Button main testID="import-merge" label="Объединить" onPress={() => onApply('merge')} />
      </Card>
      <Card className="gap-3 p-4">
        <AppText tone="soft">При замене дневник, лимиты и настройки станут точно такими, как в файле.</AppText>
        {removed.length > 0 ? (
          <Note
            icon="error-outline"
            tone="caution"
          >{`Будет удалено то, чего в файле нет: ${removed.join(', ')}.`}</Note>
        ) : (
          <Note icon="check">Всё, что есть в дневнике, есть и в файле.</Note>
        )}
        <Button testID="import-replace" label="Заменить" onPress={() => onApply('replace')} />
      </Card>
      <Note>Импорт можно отменить, пока вы ничего не изменили в дневнике.</Note>
    </>
  );
}

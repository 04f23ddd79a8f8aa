import { AppText } from '../../components/AppText';
import { Button } from '../../components/Buttons';
import { Card } from '../../components/Card';
import { Note } from '../../components/Note';
import { Fact } from '../../components/Rows';
import { Heading } from '../../components/Title';
import { importCounts, lossSentences } from '../../domain/backup/preview';
import { formatInstant } from '../../domain/lib/dates';
import { formatFigure } from '../../domain/lib/numbers';
import { useDamaged, useDiaryOnce } from '../../hooks/useDiary';
import type { PickedBackup } from '../../state/fileActions';
import type { ImportMode } from '../../state/transfer';

/** What the file holds and what each choice would do. This is the confirmation, so the buttons act at once. */
export function ImportPreview({ backup, onApply }: { backup: PickedBackup; onApply(mode: ImportMode): void }) {
  const rows = useDiaryOnce((diary) => importCounts(diary, backup.contents));
  const losses = lossSentences(backup.losses);
  const damaged = useDamaged('everything');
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
          При объединении из двух версий одной записи остаётся та, которую изменили позже. Вернётся и то, что вы удалили
          после создания файла. Исчезнут только нетронутые записи из плана, которые вы убрали здесь или там.
        </AppText>
        <Button main testID="import-merge" label="Объединить" onPress={() => onApply('merge')} />
      </Card>
      <Card className="gap-3 p-4">
        <AppText tone="soft">При замене дневник, лимиты и настройки станут точно такими, как в файле.</AppText>
        {losses.map((sentence) => (
          <Note key={sentence} icon="error-outline" tone="caution">
            {sentence}
          </Note>
        ))}
        {losses.length === 0 && !damaged && <Note icon="check">Всё, что есть в дневнике, есть и в файле.</Note>}
        <Button testID="import-replace" label="Заменить" onPress={() => onApply('replace')} />
      </Card>
      {damaged && (
        <Note icon="error-outline" tone="caution">
          Часть дневника не прочитана. Перед импортом она будет отложена, и её можно будет выгрузить отдельно.
        </Note>
      )}
      <Note>Импорт можно отменить, пока вы ничего не изменили в дневнике.</Note>
    </>
  );
}

import { Words } from '../../components/AppText';
import { Button } from '../../components/Buttons';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { openSheet } from '../../components/sheet/SheetHost';
import { Card, Loading, Note } from '../../components/Surfaces';
import { useSession } from '../../hooks/useDiary';
import { useProgress } from '../../hooks/useProgress';
import { session } from '../../state/app';
import { announceOutcome } from '../../state/perform';
import { troubleText, type Trouble } from '../../storage/damage';

const LISTED = 4;

const mend = async (fromCopy: boolean) => announceOutcome(await session.mend(fromCopy));

function askToGoOn(troubles: readonly Trouble[]) {
  const offered = troubles.some(({ inCopy }) => inCopy) ? ' Запасная копия использована не будет.' : '';
  openSheet(
    <ConfirmSheet
      title="Продолжить без этих данных?"
      text={`В дневнике их не будет.${offered} То, что от них осталось, можно выгрузить на экране «Данные».`}
      yes="Продолжить без них"
      onYes={() => mend(false)}
    />,
  );
}

/** Says what could not be read, and offers the ways out. Until one is taken, nothing is written over it. */
export function TroubleCard() {
  const troubles = useSession((state) => state.troubles);
  const { progress, track } = useProgress();
  if (troubles.length === 0) return null;

  const busy = (task: () => Promise<unknown>) => () =>
    void track('', (onProgress) => {
      onProgress(0);
      return task();
    });
  const lines = [...new Set(troubles.map(troubleText))];
  const pages = troubles.filter(({ shelf }) => shelf);
  return (
    <Card testID="trouble" role="alert" className="gap-2 p-4">
      <Words kind="title">Часть данных не прочитана</Words>
      {lines.slice(0, LISTED).map((line) => (
        <Note key={line} icon="error-outline" tone="caution">
          {line}
        </Note>
      ))}
      <Words kind="note" tone="soft">
        {lines.length > LISTED && `И ещё ${lines.length - LISTED}. `}
        {pages.length > 0
          ? 'Итоги могут быть неполными. Пока вы не решите, что делать, поверх этих данных ничего не запишется.'
          : 'Сами записи целы.'}
      </Words>
      {progress ? (
        <Loading />
      ) : (
        <>
          {pages.length === 0 && <Button main label="Исправить" onPress={busy(() => mend(false))} />}
          {pages.some(({ inCopy }) => inCopy) && (
            <Button main label="Восстановить из запасной копии" onPress={busy(() => mend(true))} />
          )}
          <Button label="Повторить чтение" onPress={busy(() => session.reopen())} />
          {pages.length > 0 && <Button label="Продолжить без этих данных" onPress={() => askToGoOn(pages)} />}
        </>
      )}
    </Card>
  );
}

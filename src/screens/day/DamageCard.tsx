import { AppText } from '../../components/AppText';
import { Button } from '../../components/Buttons';
import { Card } from '../../components/Card';
import { Loading } from '../../components/Loading';
import { Note } from '../../components/Note';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { openSheet } from '../../components/sheet/SheetHost';
import { useSession } from '../../hooks/useDiary';
import { useProgress } from '../../hooks/useProgress';
import { readAgain, repairDamage } from '../../state/recoveryActions';
import { damageText, type Damage } from '../../storage/damage';

const LISTED = 4;

function askToGoOn(damages: readonly Damage[]) {
  const offered = damages.some(({ inCopy }) => inCopy) ? ' Запасная копия использована не будет.' : '';
  openSheet(
    <ConfirmSheet
      title="Продолжить без этих данных?"
      text={`В дневнике их не будет.${offered} То, что от них осталось, можно выгрузить на экране «Данные».`}
      yes="Продолжить без них"
      onYes={() => repairDamage(false)}
    />,
  );
}

/** Says what could not be read, and offers the ways out. Until one is taken, nothing is written over it. */
export function DamageCard() {
  const damages = useSession((state) => state.damages);
  const { progress, track } = useProgress();
  if (damages.length === 0) return null;

  const busy = (task: () => Promise<unknown>) => () =>
    void track('', (onProgress) => {
      onProgress(0);
      return task();
    });
  const lines = [...new Set(damages.map(damageText))];
  const pages = damages.filter(({ group }) => group);
  return (
    <Card testID="trouble" role="alert" className="gap-2 p-4">
      <AppText kind="title">Часть данных не прочитана</AppText>
      {lines.slice(0, LISTED).map((line) => (
        <Note key={line} icon="error-outline" tone="caution">
          {line}
        </Note>
      ))}
      <AppText kind="note" tone="soft">
        {lines.length > LISTED && `И ещё ${lines.length - LISTED}. `}
        {pages.length > 0
          ? 'Итоги могут быть неполными. Пока вы не решите, что делать, поверх этих данных ничего не запишется.'
          : 'Сами записи целы.'}
      </AppText>
      {progress ? (
        <Loading />
      ) : (
        <>
          {pages.length === 0 && <Button main label="Исправить" onPress={busy(() => repairDamage(false))} />}
          {pages.some(({ inCopy }) => inCopy) && (
            <Button main label="Восстановить из запасной копии" onPress={busy(() => repairDamage(true))} />
          )}
          <Button label="Повторить чтение" onPress={busy(readAgain)} />
          {pages.length > 0 && <Button label="Продолжить без этих данных" onPress={() => askToGoOn(pages)} />}
        </>
      )}
    </Card>
  );
}

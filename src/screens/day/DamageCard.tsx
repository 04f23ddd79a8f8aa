import { AppText } from '../../components/AppText';
import { Button } from '../../components/Buttons';
import { Card } from '../../components/Card';
import { Loading } from '../../components/Loading';
import { Note } from '../../components/Note';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { openSheet } from '../../components/sheet/SheetHost';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useLoaded, useSession } from '../../hooks/useDiary';
import { useProgress } from '../../hooks/useProgress';
import { readAgain, repairDamage } from '../../state/recoveryActions';
import { copyAgeText } from '../../state/repair';
import { affectsRecords, damageText } from '../../storage/damage';
import type { RepairMode } from '../../storage/repair';
import { useStack } from '../routes';

const LISTED = 4;
const SET_ASIDE = 'Ничего не стирается: отложенное можно выгрузить на экране «Данные».';

const ask = (mode: RepairMode, title: string, text: string, yes: string) =>
  openSheet(<ConfirmSheet title={title} text={`${text} ${SET_ASIDE}`} yes={yes} onYes={() => repairDamage(mode)} />);

/** Says what could not be read, and offers the ways out. Until one is taken, nothing is written over it. */
export function DamageCard() {
  const stack = useStack();
  const today = useCurrentDate();
  const damages = useSession((state) => state.damages);
  const copy = useSession((state) => state.copy);
  // What to offer depends on all of the damage.
  const known = useLoaded(damages.length > 0 ? 'everything' : []);
  const { progress, track } = useProgress();
  if (damages.length === 0) return null;

  const busy = (task: () => Promise<unknown>) => () =>
    void track('', (onProgress) => {
      onProgress(0);
      return task();
    });
  const lines = [...new Set(damages.map(damageText))];
  const serious = damages.some(affectsRecords);
  const inCopy = damages.some(({ copied }) => copied);
  const goOn = () =>
    ask(
      'without',
      'Продолжить без этих данных?',
      `В дневнике останется то, что прочиталось.${inCopy ? ' Дубликат использован не будет.' : ''}`,
      'Продолжить без них',
    );
  const startAfresh = () => ask('afresh', 'Начать заново?', 'Дневник станет пустым.', 'Начать с пустого дневника');

  return (
    <Card testID="trouble" role="alert" className="gap-2 p-4">
      <AppText kind="title">Часть данных не прочитана</AppText>
      {lines.slice(0, LISTED).map((line) => (
        <Note key={line} icon="error-outline" tone="caution">
          {line}
        </Note>
      ))}
      {lines.length > LISTED && <Note>{`И ещё ${lines.length - LISTED}.`}</Note>}
      {progress || !known ? (
        <Loading />
      ) : (
        <>
          <AppText kind="note" tone="soft">
            {serious
              ? 'Записи могут быть неполными или неверными. Поверх этих данных пока ничего не пишется. Если на устройстве нет места, освободите его и повторите чтение.'
              : 'Сами записи прочитаны.'}
          </AppText>
          {!serious && <Button main label="Исправить" onPress={busy(() => repairDamage('without'))} />}
          {inCopy && (
            <>
              <Note icon="history">{`На устройстве есть дубликат ${copyAgeText(copy, today)}. Более поздних изменений в нём нет.`}</Note>
              <Button main label="Восстановить из дубликата" onPress={busy(() => repairDamage('copy'))} />
            </>
          )}
          <Button label="Повторить чтение" onPress={busy(readAgain)} />
          <Button label="Сохранить или загрузить файл" onPress={() => stack.navigate('Data')} />
          {serious && <Button label="Продолжить без этих данных" onPress={goOn} />}
          <Button label="Начать заново" onPress={startAfresh} />
        </>
      )}
    </Card>
  );
}

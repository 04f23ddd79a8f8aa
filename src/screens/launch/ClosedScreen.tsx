import { Body } from '../../components/Body';
import { Button } from '../../components/Buttons';
import { Dock } from '../../components/Dock';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Screen';
import { openAgain, openWhatIsReadable } from '../../state/recoveryActions';

const REASONS = {
  newer: {
    icon: 'system-update',
    title: 'Данные созданы в более новой версии',
    text: 'Обновите приложение. Данные остались нетронутыми.',
    action: 'Проверить снова',
  },
  elsewhere: {
    icon: 'tab',
    title: 'Дневник открыт в другой вкладке',
    text: 'Чтобы записи не затёрли друг друга, он работает только в одной.',
    action: 'Открыть здесь',
  },
} as const;

/** Shown in place of the app when the diary must not be opened. */
export function ClosedScreen({ reason }: { reason: keyof typeof REASONS }) {
  const { action, ...message } = REASONS[reason];
  return (
    <Page>
      <Body>
        <EmptyState isPage {...message}>
          <Button main label={action} onPress={() => void openAgain()} />
          {reason === 'newer' && <Button label="Открыть то, что читается" onPress={() => void openWhatIsReadable()} />}
        </EmptyState>
      </Body>
      <Dock />
    </Page>
  );
}

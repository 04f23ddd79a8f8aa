import type { FallbackProps } from 'react-error-boundary';

import { Body } from '../../components/Body';
import { Button } from '../../components/Buttons';
import { Dock } from '../../components/Dock';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/Meters';
import { Page } from '../../components/Screen';
import { useProgress } from '../../hooks/useProgress';
import { exportBackup } from '../../state/fileActions';

/** Shown after a rendering error. It reads nothing from the diary, so it cannot fail the same way. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { progress, track } = useProgress();
  return (
    <Page>
      <Body>
        <EmptyState
          isPage
          icon="error-outline"
          title="Что-то пошло не так"
          text="Экран не открылся, но записи целы. На всякий случай сохраните их в файл."
        >
          <Button
            main
            testID="export-json"
            label="Сохранить резервную копию"
            onPress={() => void track('Экспорт', exportBackup)}
          />
          <Button label="Открыть снова" onPress={() => resetErrorBoundary()} />
        </EmptyState>
        {progress && <ProgressBar {...progress} />}
      </Body>
      <Dock />
    </Page>
  );
}

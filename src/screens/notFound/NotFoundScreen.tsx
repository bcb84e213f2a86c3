import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { useLocalizer } from '@/i18n/LocalizerContext';

export function NotFoundScreen(): ReactElement {
  const { translate } = useLocalizer();
  const router = useRouter();
  return (
    <Screen>
      <ScreenScrollView hasBottomInset>
        <EmptyState
          kind="problem"
          title={translate('notFound.title')}
          message={translate('notFound.message')}
        />
        <Button label={translate('notFound.goHome')} onPress={() => router.dismissTo('/')} />
      </ScreenScrollView>
    </Screen>
  );
}

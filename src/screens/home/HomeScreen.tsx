import type { ReactElement } from 'react';

import type { SetupStatus } from '../../appServices';
import { Badge } from '../../components/Badge';
import { KeyboardMissingNotice } from '../../components/KeyboardMissingNotice';
import { LinkRow } from '../../components/LinkRow';
import { ListCard } from '../../components/ListCard';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePlanTimer } from '../../hooks/usePlanTimer';
import { useLearnedWords, usePlan } from '../../hooks/useStores';
import { useStrings } from '../../hooks/useStrings';
import type { TabScreenProps } from '../../navigation/routes';
import { PlanCard } from './PlanCard';
import { summarizePlan } from './planSummary';
import { UnlockedCard } from './UnlockedCard';

type Props = TabScreenProps<'Home'>;

function SetupBadge({ isKeyboardAdded, hasFullAccess }: SetupStatus): ReactElement | null {
  const labels = useStrings().home.setupStatus;
  if (isKeyboardAdded === false) {
    return <Badge label={labels.notAdded} tone="warning" />;
  }
  if (hasFullAccess === false) {
    return <Badge label={labels.noFullAccess} tone="warning" />;
  }
  return isKeyboardAdded && hasFullAccess ? <Badge label={labels.ready} tone="success" /> : null;
}

function HomeLinks({ navigation }: Pick<Props, 'navigation'>): ReactElement {
  const strings = useStrings();
  const { setup } = usePlan();
  const { words } = useLearnedWords();
  return (
    <ListCard>
      <LinkRow
        icon="create-outline"
        title={strings.tryIt.title}
        detail={strings.home.tryItDetail}
        onPress={() => navigation.navigate('TryIt')}
      />
      <LinkRow
        icon="book-outline"
        title={strings.learnedWords.title}
        detail={words === null ? undefined : strings.home.learnedWordsDetail(words.length)}
        onPress={() => navigation.navigate('LearnedWords')}
      />
      <LinkRow
        icon="color-palette-outline"
        title={strings.settings.title}
        detail={strings.home.settingsDetail}
        onPress={() => navigation.navigate('Settings')}
      />
      <LinkRow
        icon="keypad-outline"
        title={strings.setup.title}
        badge={<SetupBadge {...setup} />}
        onPress={() => navigation.navigate('Setup')}
      />
    </ListCard>
  );
}

export function HomeScreen({ navigation, route }: Props): ReactElement {
  const strings = useStrings();
  const { plan, setup } = usePlan();
  usePlanTimer();
  return (
    <Screen>
      <ScreenHeader
        overline={strings.common.tagline}
        title={strings.common.appName}
        trailing={<Logo size={50} />}
      />
      {plan.kind === 'unlocked' && route.params?.isNewlyUnlocked && (
        <Notice tone="success" icon="sparkles" message={strings.home.thanks} isAnnounced />
      )}
      {setup.isKeyboardAdded === false && <KeyboardMissingNotice />}
      {plan.kind === 'unlocked' ? (
        <UnlockedCard source={plan.source} />
      ) : (
        <PlanCard
          summary={summarizePlan(plan, setup, strings)}
          onUnlock={() => navigation.navigate('Unlock')}
        />
      )}
      <HomeLinks navigation={navigation} />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SetupStatus } from '../../appServices';
import { AppText } from '../../components/AppText';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { useStrings } from '../../hooks/useStrings';
import { SPACING } from '../../theme/metrics';

type StatusLabels = Readonly<Record<'yes' | 'no' | 'unknown', string>>;

export function isSetupComplete({ isKeyboardAdded, hasFullAccess }: SetupStatus): boolean {
  return isKeyboardAdded === true && hasFullAccess === true;
}

function getStatusBadge(isDone: boolean | null, labels: StatusLabels): BadgeProps {
  if (isDone === null) {
    return { label: labels.unknown, tone: 'neutral' };
  }
  return isDone ? { label: labels.yes, tone: 'success' } : { label: labels.no, tone: 'warning' };
}

type StepProps = Readonly<{ stepNumber: number; title: string; detail: string; badge: BadgeProps }>;

function Step({ stepNumber, title, detail, badge }: StepProps): ReactElement {
  return (
    <View accessible style={styles.step}>
      <IconTile>
        <AppText variant="label">{String(stepNumber)}</AppText>
      </IconTile>
      <View style={styles.text}>
        <View style={styles.stepHeading}>
          <AppText variant="label">{title}</AppText>
          <Badge {...badge} />
        </View>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

function Footnote({ icon, text }: Readonly<{ icon: IconName; text: string }>): ReactElement {
  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={16} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

/** The numbered steps with their status, and the privacy and trial terms. */
export function SetupSteps({ setup }: Readonly<{ setup: SetupStatus }>): ReactElement {
  const strings = useStrings().setup;
  const isStatusUnknown = setup.isKeyboardAdded === null || setup.hasFullAccess === null;
  return (
    <>
      <ListCard>
        <Step
          stepNumber={1}
          title={strings.addKeyboard}
          detail={strings.addKeyboardDetail}
          badge={getStatusBadge(setup.isKeyboardAdded, strings.keyboardStatus)}
        />
        <Step
          stepNumber={2}
          title={strings.allowFullAccess}
          detail={strings.allowFullAccessDetail}
          badge={getStatusBadge(setup.hasFullAccess, strings.fullAccessStatus)}
        />
      </ListCard>
      <View style={styles.footnotes}>
        {isStatusUnknown && <Footnote icon="help-circle" text={strings.statusUnknown} />}
        <Footnote icon="lock-closed" text={strings.privacy} />
        <Footnote icon="gift" text={strings.terms} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.panel,
  },
  stepHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  text: { flex: 1, gap: SPACING.xs },
  footnotes: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  footnote: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { useStores } from '../../hooks/useStores';
import { useStrings } from '../../hooks/useStrings';
import { SPACING } from '../../theme/metrics';
import { CREDIT_SECTIONS } from './credits';

function Section({
  label,
  children,
}: Readonly<{ label: string; children: ReactNode }>): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel>{label}</SectionLabel>
      <ListCard>{children}</ListCard>
    </View>
  );
}

export function AboutScreen(): ReactElement {
  const { about, common } = useStrings();
  const { appVersion } = useStores().services;
  return (
    <Screen header={<ScreenHeader title={about.title} leading={<BackButton />} />}>
      <Card style={styles.product}>
        <Logo size={64} />
        <View style={styles.productText}>
          <AppText variant="heading">{common.appName}</AppText>
          <AppText variant="body" color="textSecondary">
            {common.tagline}
          </AppText>
          <AppText variant="caption" color="textTertiary">
            {about.version(appVersion)}
          </AppText>
        </View>
      </Card>
      <Section label={about.privacyLabel}>
        <ListRow icon="lock-closed-outline" {...about.privacy.onDevice} />
        <ListRow icon="book-outline" {...about.privacy.learnedWords} />
        <ListRow icon="key-outline" {...about.privacy.fullAccess} />
      </Section>
      <Section label={about.ownDataLabel}>
        <ListRow title={about.ownDataTitle} detail={about.ownDataDetail} />
      </Section>
      {CREDIT_SECTIONS.map(({ id, credits }) => (
        <Section key={id} label={about.creditSections[id]}>
          {credits.map(({ name, authors, licence }) => (
            <ListRow
              key={name}
              title={name}
              detail={authors}
              accessory={
                <View style={styles.licence}>
                  <Badge label={licence} tone="neutral" />
                </View>
              }
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  product: { flexDirection: 'row', alignItems: 'center' },
  productText: { flex: 1 },
  section: { gap: SPACING.sm, marginTop: SPACING.sm },
  licence: { maxWidth: '45%' },
});

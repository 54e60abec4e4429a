import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { KeyboardPreview } from '../../components/keyboard/KeyboardPreview';
import { LinkRow } from '../../components/LinkRow';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { useSelectionHaptic } from '../../hooks/useSelectionHaptic';
import { usePlan, useSettings } from '../../hooks/useStores';
import { LanguageContext, useStrings } from '../../hooks/useStrings';
import { useTheme } from '../../hooks/useTheme';
import type { TabScreenProps } from '../../navigation/routes';
import { type Settings, THEME_SETTINGS } from '../../settings/settings';
import type { SettingsState } from '../../stores/settingsStore';
import { SPACING } from '../../theme/metrics';
import { KeyColourPicker } from './KeyColourPicker';

type SectionProps = Readonly<{ settings: Settings; onChange: SettingsState['updateSetting'] }>;

function AppearanceSection({ settings, onChange }: SectionProps): ReactElement {
  const { colorScheme } = useTheme();
  const language = use(LanguageContext);
  const strings = useStrings().settings;
  return (
    <Card style={styles.appearance}>
      <View style={styles.preview}>
        <KeyboardPreview
          colorScheme={colorScheme}
          keyColour={settings.keyColour}
          language={language}
        />
      </View>
      <SegmentedControl
        label={strings.theme}
        values={THEME_SETTINGS}
        valueLabels={strings.themes}
        selectedValue={settings.theme}
        onSelect={(theme) => onChange('theme', theme)}
      />
      <KeyColourPicker
        selectedColour={settings.keyColour}
        onSelect={(keyColour) => onChange('keyColour', keyColour)}
      />
    </Card>
  );
}

function TypingSection({ settings, onChange }: SectionProps): ReactElement {
  const strings = useStrings().settings;
  const isFullAccessOff = usePlan().setup.hasFullAccess === false;
  return (
    <ListCard>
      <SwitchRow
        title={strings.haptics}
        detail={isFullAccessOff ? strings.hapticsNeedFullAccess : strings.hapticsDetail}
        detailColor={isFullAccessOff ? 'warning' : undefined}
        isOn={settings.haptics}
        onChange={(isOn) => onChange('haptics', isOn)}
      />
      <SwitchRow
        title={strings.autoSpace}
        detail={settings.autoSpace ? 'กิน ข้าว ยัง' : 'กินข้าวยัง'}
        isOn={settings.autoSpace}
        onChange={(isOn) => onChange('autoSpace', isOn)}
      />
      <SwitchRow
        title={strings.englishGuess}
        detail="recieve → receive"
        isOn={settings.englishGuess}
        onChange={(isOn) => onChange('englishGuess', isOn)}
      />
    </ListCard>
  );
}

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const strings = useStrings();
  const { settings, hasSaveFailed, updateSetting } = useSettings();
  const playHaptic = useSelectionHaptic();

  const handleChange: SectionProps['onChange'] = (name, value) => {
    updateSetting(name, value);
    playHaptic();
  };

  const saveFailure = (
    <Notice
      tone="error"
      icon="alert-circle-outline"
      message={strings.settings.saveFailed}
      isAnnounced
    />
  );
  return (
    <Screen footer={hasSaveFailed ? saveFailure : undefined}>
      <ScreenHeader title={strings.settings.title} />
      <AppearanceSection settings={settings} onChange={handleChange} />
      <TypingSection settings={settings} onChange={handleChange} />
      <ListCard>
        <LinkRow
          icon="information-circle-outline"
          title={strings.about.title}
          detail={strings.settings.aboutDetail}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  appearance: { gap: SPACING.md, padding: SPACING.panel, paddingBottom: SPACING.card },
});

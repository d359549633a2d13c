import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '@/components/banner';
import { Group } from '@/components/group';
import { Presence } from '@/components/presence';
import { ProgressRing } from '@/components/progress-ring';
import { Row, SwitchRow } from '@/components/row';
import { Header, Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { Stepper } from '@/components/stepper';
import { useImportStore } from '@/features/import-export/import-store';
import { shareBackup } from '@/features/import-export/backup-actions';
import { PermissionSettings } from '@/features/permissions/permission-settings';
import { FailureBanner } from '@/features/projects/failure-banner';
import { useHomeBottomInset } from '@/features/projects/home/home-layout-metrics';
import { useProjectsStore } from '@/features/projects/projects-store';
import { useAction } from '@/features/projects/use-action';
import { useServices } from '@/services/services';
import { metrics } from '@/theme';

import { CodeSample } from './code-sample';
import { LicencesSheet } from './licences-sheet';
import { DEBOUNCE_RANGE, FONT_SIZE_RANGE, useSettingsStore } from './settings-store';
import type { Settings } from './settings-store';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen() {
  const settings = useSettingsStore((state) => state);
  const paddingBottom = useHomeBottomInset();
  const [isShowingLicences, setIsShowingLicences] = useState(false);
  const update = (changes: Partial<Settings>) => void settings.updateSettings(changes);

  return (
    <Screen testID="settings-screen">
      <Header title="Settings" />
      <Presence>
        {settings.saveError !== null && (
          <Banner
            tone="error"
            title="Your settings aren’t saved"
            message={settings.saveError}
            action={{ label: 'Try again', onPress: () => update({}) }}
            style={styles.banner}
          />
        )}
      </Presence>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <Group heading="Appearance">
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={(theme) => update({ theme })}
            style={styles.segments}
          />
          <Row title="Font size" icon="text">
            <Stepper
              label="font size"
              value={settings.fontSize}
              {...FONT_SIZE_RANGE}
              onChange={(fontSize) => update({ fontSize })}
            />
          </Row>
          <SwitchRow
            title="Wrap long lines"
            icon="return-down-back"
            isOn={settings.wrapLines}
            onChange={(wrapLines) => update({ wrapLines })}
          />
          <CodeSample fontSize={settings.fontSize} isWrapped={settings.wrapLines} />
        </Group>
        <Group
          heading="Running"
          footer={
            settings.autoRun
              ? 'After you stop typing for this long, your code is saved, built and run.'
              : 'Your code is still saved and checked as you type. Use the editor’s Run button to run it.'
          }
        >
          <SwitchRow
            title="Auto-run"
            icon="play"
            isOn={settings.autoRun}
            onChange={(autoRun) => update({ autoRun })}
          />
          <Row title="Delay" icon="timer-outline">
            <Stepper
              label="delay"
              value={settings.debounceMs}
              {...DEBOUNCE_RANGE}
              suffix=" ms"
              onChange={(debounceMs) => update({ debounceMs })}
            />
          </Row>
        </Group>
        <BackupSettings />
        <PermissionSettings />
        <Group
          heading="Privacy"
          footer="This version sends nothing, even with crash reporting on. Your code stays on this device."
        >
          <SwitchRow
            title="Crash reporting"
            icon="bug-outline"
            isOn={settings.crashReportingOptIn}
            onChange={(crashReportingOptIn) => update({ crashReportingOptIn })}
          />
          <Row
            title="Privacy policy"
            icon="shield-checkmark-outline"
            hasChevron
            onPress={() => router.push('/privacy')}
          />
        </Group>
        <Group heading="About">
          <Row title="Version" icon="information" value={Constants.expoConfig?.version} />
          <Row
            title="Licences"
            icon="document-text-outline"
            hasChevron
            onPress={() => setIsShowingLicences(true)}
          />
        </Group>
      </ScrollView>
      {isShowingLicences && <LicencesSheet onClose={() => setIsShowingLicences(false)} />}
    </Screen>
  );
}

function BackupSettings() {
  const services = useServices();
  const hasProjects = useProjectsStore((state) => state.projects.length > 0);
  const startImport = useImportStore((state) => state.startImport);
  const { isBusy, failure, runAction, dismissFailure } = useAction();
  return (
    <>
      <Group
        heading="Backup"
        footer="A backup is one zip with every project and your settings. Any computer can open it."
      >
        <Row
          title="Back up all projects"
          icon="archive-outline"
          disabled={!hasProjects}
          aria-busy={isBusy}
          onPress={() => runAction('The backup failed', () => shareBackup(services))}
        >
          {isBusy && <ProgressRing size={18} />}
        </Row>
        <Row title="Restore a backup" icon="download-outline" onPress={() => startImport()} />
      </Group>
      <FailureBanner failure={failure} onDismiss={dismissFailure} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 24, padding: metrics.pageMargin },
  banner: { marginHorizontal: metrics.pageMargin, marginTop: 8 },
  segments: { margin: 8 },
});

import type { MessageOf } from '@twosharp/protocol';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner, type BannerProps } from '@/components/banner';
import { useNotificationHaptic } from '@/components/haptics';
import { Presence } from '@/components/presence';
import { useHasProgramView } from '@/features/program-view/program-view-store';
import { getBaseName } from '@/features/projects/model/paths';

import { type RunStoreState, useRunStore } from './run-store';

const ENGINE_ADVICE: Record<MessageOf<'engineUnavailable'>['reason'], string> = {
  noWebAssembly:
    'Lockdown Mode may be on. Exclude Twosharp from it in the system settings. You can still edit, import and export.',
  outdatedWebView:
    'Update the system, or Android System WebView, then try again. You can still edit, import and export.',
  startFailed:
    'The compiler didn’t start. Close other apps, then try again. You can still edit, import and export.',
};

function getBanner(state: RunStoreState, isFullScreen: boolean, hasView: boolean): BannerProps | null {
  const { engineFailure, runState, run, rerun, stop } = state;
  const runFault = state.isStale ? null : state.runFault;
  const location =
    runFault?.path && runFault.line ? `${getBaseName(runFault.path)}, line ${runFault.line}` : undefined;
  if (engineFailure) {
    return {
      tone: 'error',
      title: 'Code can’t run right now',
      message: ENGINE_ADVICE[engineFailure.reason],
      action: { label: 'Try again', onPress: run },
    };
  }
  if (state.isAutoRunSuspended) {
    return {
      tone: 'warning',
      title: 'Not running yet',
      message: 'Twosharp closed unexpectedly while this project was open.',
      action: { label: 'Run', onPress: run },
    };
  }
  if (runState === 'paused' && runFault) {
    const action = { label: 'Run without time limit', onPress: () => rerun({ withoutTimeLimit: true }) };
    return { tone: 'warning', icon: 'pause-circle', title: runFault.message, message: location, action };
  }
  if (runState === 'crashed' && runFault && (isFullScreen || !location)) {
    return {
      tone: 'error',
      title: runFault.message,
      message: location,
      action: { label: 'Run again', onPress: () => rerun() },
    };
  }
  // A view's handlers run after the entry point returns. Full screen, the banner would cover that view for good.
  if (state.isTimeLimitOff && (state.exitCode === null || (hasView && !isFullScreen))) {
    return {
      tone: 'neutral',
      icon: 'infinite',
      title: 'Running without a time limit',
      action: { label: 'Stop', onPress: stop },
    };
  }
  return null;
}

interface RunBannerProps {
  /** On the Run screen, which has no bubble for a crash. */
  isFullScreen?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Reports a pause, a crash or an engine that cannot run, with one action. */
export function RunBanner({ isFullScreen = false, style }: RunBannerProps) {
  const banner = getBanner(
    useRunStore((state) => state),
    isFullScreen,
    useHasProgramView(),
  );
  useNotificationHaptic(banner?.tone === 'warning' ? 'warning' : null);
  return <Presence>{banner && <Banner testID="run-banner" style={style} {...banner} />}</Presence>;
}

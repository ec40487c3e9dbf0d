import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { MOTION, SIZES, SPACING, TONES } from '../../constants/theme';
import { useCountdown } from '../../hooks/use-countdown';
import { useFormat } from '../../hooks/use-format';
import { isInFlight, isOutcomeUnknown, type Submission } from '../../stores/submission-store';
import { Circle, Icon, ProgressRing, Text } from '../ui';
import { describeRequest, getSubmissionTitle } from './signing-text';

const PENDING_MESSAGE = 'This usually takes a few seconds.\nYou can leave; we’ll keep checking.';
const DELAYED_MESSAGE =
  'Still on its way. There’s no need to repeat it.\nYou can leave; we’ll keep checking.';
const USUAL_CONFIRMATION_MS = 15_000;
/** A longer title holds an amount that would break across lines at the full size. */
const MAX_LARGE_TITLE_LENGTH = 28;
const MARKERS = {
  confirmed: { icon: 'checkmark', tone: 'success' },
  failed: { icon: 'close', tone: 'danger' },
  unknown: { icon: 'help', tone: 'warning' },
} as const;

function ResultMarker({ submission }: { submission: Submission }): ReactNode {
  const failureMarker = isOutcomeUnknown(submission) ? MARKERS.unknown : MARKERS.failed;
  const { icon, tone } = submission.status === 'confirmed' ? MARKERS.confirmed : failureMarker;
  return (
    <Circle diameter={SIZES.progressRing} color={TONES[tone].background}>
      <Animated.View entering={ZoomIn.duration(MOTION.entranceMs)}>
        <Circle diameter={SIZES.slider} color={TONES[tone].foreground}>
          <Icon name={icon} size="hero" color="card" />
        </Circle>
      </Animated.View>
    </Circle>
  );
}

export function StatusHeading({ submission }: { submission: Submission }): ReactNode {
  const format = useFormat();
  const { icon, successMessage } = describeRequest(submission.request, format);
  const title = getSubmissionTitle(submission, format);
  const isPending = isInFlight(submission);
  const [delayedAt] = useState(() => Date.now() + USUAL_CONFIRMATION_MS);
  const pendingMessage = useCountdown(delayedAt) > 0 ? PENDING_MESSAGE : DELAYED_MESSAGE;

  return (
    <View style={styles.heading}>
      <View style={styles.marker}>
        {isPending ? <ProgressRing icon={icon} /> : <ResultMarker submission={submission} />}
      </View>
      <Text variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'} align="center">
        {title}
      </Text>
      <Text color="secondary" align="center">
        {isPending ? pendingMessage : (submission.failure?.message ?? successMessage)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  marker: { alignItems: 'center', marginBottom: SPACING.lg },
});

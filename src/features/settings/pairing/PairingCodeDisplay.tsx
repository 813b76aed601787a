import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useServices } from '../../../services/Services';
import {
  formatPairingCode,
  getOfferRefusal,
  type OfferRefusal,
  type PairingOffer,
} from '../../../sync/pairing/pairingCode';
import { Card } from '../../../ui/content/Card';
import { Span, Text } from '../../../ui/content/Text';
import { Banner } from '../../../ui/feedback/Banner';
import { usePane } from '../../../ui/layout/pane';
import { Row } from '../../../ui/layout/Row';
import { useTheme } from '../../../ui/theme/theme';
import { SPACING } from '../../../ui/theme/tokens';

const REFUSAL_TITLES: Record<OfferRefusal, string> = {
  expiredCode: 'This code has expired',
  tooManyAttempts: 'A wrong code was typed three times',
  usedCode: 'Pairing didn’t finish',
};

function useTimeMs(): number {
  const { clock } = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());
  useEffect(() => {
    const interval = setInterval(() => setTimeMs(clock.getTimeMs()), 1000);
    return () => clearInterval(interval);
  }, [clock]);
  return timeMs;
}

function formatCountdown(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function Countdown({ remainingMs }: { remainingMs: number }) {
  const { colors } = useTheme();
  return (
    <Row justify="center" gap={SPACING.sm}>
      <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
      <Text variant="subheadline" color="textSecondary" style={styles.countdown}>
        Waiting · expires in{' '}
        <Span color="textPrimary" weight="600" style={styles.digits}>
          {formatCountdown(remainingMs)}
        </Span>
      </Text>
    </Row>
  );
}

export function PairingCodeDisplay({ offer }: { offer: PairingOffer }) {
  const timeMs = useTimeMs();
  const fontSize = Math.min(40, usePane().width / 10.5);
  const isAttemptRunning = offer.attemptCount > offer.failedAttemptCount;
  const refusal = isAttemptRunning ? null : getOfferRefusal(offer, timeMs);
  return (
    <>
      <Card style={styles.card}>
        <Text
          variant="numberDisplay"
          color={refusal ? 'textDisabled' : 'textPrimary'}
          align="center"
          aria-label={`Pairing code ${[...offer.code].join(' ')}`}
          style={[styles.code, { fontSize }]}
        >
          {formatPairingCode(offer.code)}
        </Text>
      </Card>
      {refusal ? (
        <Banner
          tone="warning"
          title={REFUSAL_TITLES[refusal]}
          message="Tap New code to try again."
        />
      ) : (
        <Countdown remainingMs={Math.max(0, offer.expiresAt - timeMs)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xxxl },
  code: { letterSpacing: 3 },
  spinner: { transform: [{ scale: 0.75 }] },
  countdown: { flexShrink: 1 },
  digits: { fontVariant: ['tabular-nums'] },
});

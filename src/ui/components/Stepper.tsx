import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { playHaptic } from '../haptics';
import { useTheme } from '../theme';
import { radii } from '../tokens';
import { useChangeAnnouncement } from '../useAnnouncement';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Text } from './Text';

const REPEAT_INTERVAL_MS = 120;

interface StepperProps {
  label: string;
  helper?: string;
  /** The formatted value. */
  value: string;
  onDecrement: () => void;
  onIncrement: () => void;
  canDecrement?: boolean;
  canIncrement?: boolean;
}

/** A labelled row with the buttons "Decrease <label>" and "Increase <label>". */
export function Stepper({
  label,
  helper,
  value,
  onDecrement,
  onIncrement,
  canDecrement = true,
  canIncrement = true,
}: StepperProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useChangeAnnouncement(value);
  const control = (
    <View style={[styles.control, { backgroundColor: colors.background }]}>
      <StepButton
        icon="minus"
        label={t('common.decrease', { name: label })}
        isEnabled={canDecrement}
        onStep={onDecrement}
      />
      <Text variant="bodyStrong" align="center" maxFontSizeMultiplier={1.3} style={styles.value}>
        {value}
      </Text>
      <StepButton
        icon="plus"
        label={t('common.increase', { name: label })}
        isEnabled={canIncrement}
        onStep={onIncrement}
      />
    </View>
  );
  return <ListRow title={label} subtitle={helper} trailing={control} />;
}

interface StepButtonProps {
  icon: 'minus' | 'plus';
  label: string;
  isEnabled: boolean;
  onStep: () => void;
}

/** Steps once on a press, and repeatedly while it is held. */
function StepButton({ icon, label, isEnabled, onStep }: StepButtonProps) {
  const [isHeld, setIsHeld] = useState(false);
  if (isHeld && !isEnabled) setIsHeld(false);

  function applyStep() {
    playHaptic('selection');
    onStep();
  }

  const repeatStep = useEffectEvent(applyStep);
  useEffect(() => {
    if (!isHeld) return;
    const interval = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld]);

  return (
    <IconButton
      icon={icon}
      label={label}
      color="primary"
      disabled={!isEnabled}
      onPress={applyStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
    />
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.full },
  value: { minWidth: 92 },
});

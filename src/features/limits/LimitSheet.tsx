import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type LimitViolation, PRO_LENGTH_LIMIT_M } from '@core/limits/checks';
import { BottomSheet, Button } from '@ui/components';
import { playHaptic } from '@ui/haptics';

import { LengthLimit } from './LengthLimit';
import { QuotaLimit } from './QuotaLimit';
import { RegionLimit } from './RegionLimit';

interface LimitSheetProps {
  /** Null hides the sheet. */
  violation: LimitViolation | null;
  onClose: () => void;
}

/** Explains why a save was blocked. It offers the Paywall when Pro would allow the save. */
export function LimitSheet({ violation, onClose }: LimitSheetProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const isVisible = violation !== null;
  const exceedsProLimit = violation?.kind === 'length' && violation.lengthM > PRO_LENGTH_LIMIT_M;

  useEffect(() => {
    if (isVisible) playHaptic('warning');
  }, [isVisible]);

  function openPaywall() {
    onClose();
    router.navigate('/paywall');
  }

  const buttons = exceedsProLimit ? (
    <Button label={t('common.close')} onPress={onClose} />
  ) : (
    <View>
      <Button label={t('limits.seePlans')} onPress={openPaywall} />
      <Button label={t('limits.notNow')} variant="text" onPress={onClose} />
    </View>
  );

  return (
    <BottomSheet visible={isVisible} onClose={onClose} footer={buttons}>
      {violation?.kind === 'quota' && <QuotaLimit {...violation} />}
      {violation?.kind === 'length' && <LengthLimit {...violation} />}
      {violation?.kind === 'region' && <RegionLimit {...violation} />}
    </BottomSheet>
  );
}

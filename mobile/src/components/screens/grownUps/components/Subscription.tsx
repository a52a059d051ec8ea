import { PLANS, type Plan } from '@space-visitors/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ChunkyButton } from '@/components/common/ChunkyButton';
import { Icon } from '@/components/common/Icon';
import { stores, useEntitlement, usePlus } from '@/store';
import { useTranslate } from '@/store/language';
import { PlanStatus } from './PlanStatus';
import { Caption, Note, Section } from './Section';
import { SwitchRow } from './SwitchRow';

const BENEFITS = ['stories', 'shield', 'missions', 'games', 'decorations'] as const;
const BUTTON_TEXT = 18;

type Result = 'started' | 'changed' | 'cancelled' | 'restored' | 'nothingToRestore' | 'unreachable';

export function Subscription(): ReactElement {
  const t = useTranslate();
  const isPlus = usePlus();
  const { plan: currentPlan, nextPlan, willRenew } = useEntitlement();
  const [isManaging, setIsManaging] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [result, setResult] = useState<Result>();

  async function ask(request: () => Promise<boolean>, resultOf: () => Result): Promise<void> {
    setResult(undefined);
    setIsBusy(true);
    setResult((await request()) ? resultOf() : 'unreachable');
    setIsBusy(false);
  }
  const choose = (plan: Plan): void =>
    void ask(
      () => stores.purchase(plan),
      () => (isPlus ? 'changed' : 'started'),
    );
  const restore = (): void =>
    void ask(stores.restorePurchases, () =>
      stores.isPlusNow() || useEntitlement.getState().legacyShield ? 'restored' : 'nothingToRestore',
    );
  function toggleManaging(): void {
    setResult(undefined);
    setIsManaging(!isManaging);
  }
  const offered = isPlus ? PLANS.filter((plan) => isManaging && plan !== (nextPlan ?? currentPlan)) : PLANS;

  return (
    <Section testID="subscription" icon="star" title={t('grownUps.plus.title')}>
      <View role="list" style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <View key={benefit} role="listitem" style={styles.benefit}>
            <Icon name="check" size={20} />
            <AppText size={16} style={styles.words}>
              {t(`grownUps.plus.adds.${benefit}`)}
            </AppText>
          </View>
        ))}
      </View>
      <Caption testID="no-payment">{t('grownUps.plus.noPayment')}</Caption>
      <PlanStatus />
      {isPlus && (
        <ChunkyButton
          testID="plan-manage"
          icon="gear"
          tone={isManaging ? 'gold' : 'white'}
          textSize={BUTTON_TEXT}
          label={t('grownUps.plus.manage')}
          aria-expanded={isManaging}
          onPress={toggleManaging}
        />
      )}
      {isPlus && isManaging && (
        <SwitchRow
          testID="renew-switch"
          label={t('grownUps.plus.renew')}
          hint={t('grownUps.plus.renewHint')}
          isOn={willRenew}
          onChange={() => void ask(stores.manageSubscription, () => (willRenew ? 'cancelled' : 'changed'))}
        />
      )}
      {offered.map((plan) => (
        <ChunkyButton
          key={plan}
          testID={`plan-${plan}`}
          icon="star"
          textSize={BUTTON_TEXT}
          label={t(`grownUps.plus.choose.${plan}`)}
          disabled={isBusy}
          onPress={() => choose(plan)}
        />
      ))}
      <ChunkyButton
        testID="plan-restore"
        icon="retry"
        tone="white"
        textSize={BUTTON_TEXT}
        label={t('grownUps.plus.restore')}
        disabled={isBusy}
        onPress={restore}
      />
      {result && <Note testID="plan-note">{t(`grownUps.plus.${result}`)}</Note>}
    </Section>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: 4 },
  benefit: { flexDirection: 'row', gap: 8 },
  words: { flex: 1 },
});

import { graceEnd } from '@space-visitors/domain';
import { useState, type ReactElement } from 'react';
import { formatDay } from '@/i18n/dates';
import { now } from '@/services/clock';
import { useEntitlement, useLastCheckFailed, usePlus } from '@/store';
import { useLanguage, useTranslate } from '@/store/language';
import { Detail, Note } from './Section';

export function PlanStatus(): ReactElement {
  const t = useTranslate();
  const language = useLanguage();
  const entitlement = useEntitlement();
  const isPlus = usePlus();
  const [opened] = useState(now);
  const { plan, nextPlan, expiresAt, willRenew, legacyShield } = entitlement;
  const graceUntil = graceEnd(entitlement, opened.at, useLastCheckFailed());
  const ending = !isPlus ? 'ended' : willRenew ? 'renews' : 'ends';

  return (
    <>
      <Detail
        testID="plan-status"
        label={t('grownUps.plus.plan')}
        value={t(`grownUps.plus.status.${isPlus && plan ? plan : 'free'}`)}
      />
      {isPlus && graceUntil ? (
        <Note testID="plan-grace">{t('grownUps.plus.grace', { date: formatDay(graceUntil, language) })}</Note>
      ) : (
        expiresAt && (
          <Detail
            testID={`plan-${ending}`}
            label={t(`grownUps.plus.${ending}`)}
            value={formatDay(expiresAt, language)}
          />
        )
      )}
      {isPlus && nextPlan && (
        <Detail testID="plan-next" label={t('grownUps.plus.nextPlan')} value={t(`grownUps.plus.status.${nextPlan}`)} />
      )}
      {legacyShield && (
        <Detail testID="plan-legacy" label={t('grownUps.plus.legacy')} value={t('grownUps.plus.adds.shield')} />
      )}
    </>
  );
}

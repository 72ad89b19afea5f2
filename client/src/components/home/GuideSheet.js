import { useDailyGuide } from '../../hooks/useDailyGuide.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { ListRow } from '../common/ListRow.js';
import { SheetLayout } from '../overlay/SheetLayout.js';

const TERMS = [
  { name: 'expenditureKcal', sign: '', icon: 'body', accent: 'primary' },
  { name: 'deficitKcal', sign: '−', icon: 'flag', accent: 'blue' },
  { name: 'floorAdjustmentKcal', sign: '+', icon: 'heart', accent: 'purple' },
  { name: 'exerciseKcal', sign: '+', icon: 'walk', accent: 'orange' },
];

/** Explains the guide of `date` in plain words. It shows no body weight. */
export function GuideSheet({ date, title }) {
  const { t, formatKcal } = useTranslation();
  const guide = useDailyGuide(date);
  return (
    <SheetLayout title={title}>
      <AppText variant="display" color="primary" align="center">
        {formatKcal(guide.guideKcal)}
      </AppText>
      {TERMS.filter(({ name }) => guide[name] > 0).map(({ name, sign, icon, accent }) => (
        <ListRow
          key={name}
          icon={icon}
          accent={accent}
          title={sign + formatKcal(guide[name])}
          subtitle={t(`guide.term.${name}`)}
        />
      ))}
      <AppText variant="caption" color="textSecondary">
        {t('guide.explanation')}
      </AppText>
    </SheetLayout>
  );
}

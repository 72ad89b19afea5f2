import { AppText } from '../components/common/AppText.js';
import { Button } from '../components/common/Button.js';
import { Card } from '../components/common/Card.js';
import { EmptyState } from '../components/common/EmptyState.js';
import { IconButton } from '../components/common/IconButton.js';
import { LoadingState } from '../components/common/LoadingState.js';
import { Screen } from '../components/common/Screen.js';
import { WeekStepper } from '../components/common/WeekStepper.js';
import { AisleCard } from '../components/shoppingList/AisleCard.js';
import { formatShoppingList } from '../components/shoppingList/formatShoppingList.js';
import { useErrorToast } from '../hooks/useErrorToast.js';
import { useServices, useToday } from '../hooks/useRuntime.js';
import { useShoppingList } from '../hooks/useShoppingList.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { useWeekStart } from '../hooks/useWeekStart.js';

/** The ingredients of a week's plans. Route param: `date`, the week's first day. */
export function ShoppingListScreen({ navigation }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showError = useErrorToast();
  const today = useToday();
  const [startDate, setStartDate] = useWeekStart();
  const { sections, isLoading, toggleEntry } = useShoppingList(startDate);

  const handleShare = () => sharing.shareText(formatShoppingList(sections, t)).catch(showError);
  const handleOpenBoard = () =>
    navigation.popTo('Tabs', { screen: 'Ahead', params: { date: startDate } });

  function renderList() {
    if (isLoading) return <LoadingState />;
    if (sections.length === 0) {
      return (
        <Card>
          <EmptyState
            icon="cart"
            title={t('shoppingList.emptyTitle')}
            message={t('shoppingList.emptyMessage')}
          >
            <Button
              icon="calendar-outline"
              label={t('shoppingList.openBoard')}
              onPress={handleOpenBoard}
            />
          </EmptyState>
        </Card>
      );
    }
    return (
      <>
        {sections.map((section) => (
          <AisleCard key={section.aisle} {...section} onToggle={toggleEntry} />
        ))}
        <AppText variant="caption" color="textOnBackground" align="center">
          {t('shoppingList.footnote')}
        </AppText>
      </>
    );
  }

  const shareButton = !isLoading && sections.length > 0 && (
    <IconButton icon="share-outline" label={t('common.share')} onPress={handleShare} />
  );

  return (
    <Screen title={t('navigation.shoppingList')} action={shareButton}>
      <WeekStepper startDate={startDate} today={today} isPastDisabled onChange={setStartDate} />
      {renderList()}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { createItemsFromDish } from '@tsugimeshi/core';
import { useMealActions } from '../../hooks/useMealActions.js';
import { useNextMealCards } from '../../hooks/useNextMealCards.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { DishStrip } from '../dish/DishStrip.js';
import { EmptyMealCard } from '../meal/EmptyMealCard.js';
import { CardCarousel } from './CardCarousel.js';
import { HomeDishCard } from './HomeDishCard.js';

/** The dishes offered for `meal`: the cards that fit the guide, and lighter ideas if few do. */
export function SuggestedCards({ meal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { planMeal } = useMealActions();
  const { date, slot } = meal;
  const { cards, lighterDishes } = useNextMealCards({ date, slot });

  const handleOpen = (dish) =>
    navigation.navigate('MealDraft', { date, slot, items: createItemsFromDish(dish) });

  const renderCard = (dish, { style, tabIndex, guardPress }) => (
    <HomeDishCard
      dish={dish}
      badge={t('useCount' in dish ? 'home.badge.own' : 'home.badge.standard')}
      tabIndex={tabIndex}
      onPress={guardPress(() => handleOpen(dish))}
      style={style}
    >
      <Button
        label={t('home.choose')}
        tabIndex={tabIndex}
        onPress={guardPress(() => planMeal(meal, { items: createItemsFromDish(dish) }))}
      />
    </HomeDishCard>
  );

  if (cards.length + lighterDishes.length === 0) return <EmptyMealCard meal={meal} />;
  return (
    <>
      {cards.length > 0 && (
        <CardCarousel label={t('home.cards')} dishes={cards} renderCard={renderCard} />
      )}
      {lighterDishes.length > 0 && (
        <Card>
          <DishStrip title={t('home.lighterIdeas')} dishes={lighterDishes} onSelect={handleOpen} />
        </Card>
      )}
    </>
  );
}

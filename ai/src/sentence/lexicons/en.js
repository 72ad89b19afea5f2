export const OUNCE_GRAMS = 28.35;
export const FLUID_OUNCE_ML = 29.57;

export const ENGLISH = {
  language: 'en',
  numbers: {
    one: 1,
    two: 2,
    three: 3,
    four: 4,
    five: 5,
    six: 6,
    seven: 7,
    eight: 8,
    nine: 9,
    ten: 10,
    eleven: 11,
    twelve: 12,
    thirteen: 13,
    fourteen: 14,
    fifteen: 15,
    sixteen: 16,
    seventeen: 17,
    eighteen: 18,
    nineteen: 19,
    twenty: 20,
    thirty: 30,
    forty: 40,
    fifty: 50,
    sixty: 60,
    seventy: 70,
    eighty: 80,
    ninety: 90,
    hundred: 100,
    'a-hundred': 100,
  },
  quantities: {
    'half a-half half-a half-an half-of-a half-of-an one-half': 0.5,
    'quarter a-quarter one-quarter quarter-of-a a-quarter-of-a a-quarter-of-an': 0.25,
    'a-third a-third-of-a one-third': 1 / 3,
    'two-thirds two-thirds-of-a': 2 / 3,
    'three-quarters three-quarters-of-a': 0.75,
    'a-single single': 1,
    'couple a-couple pair a-pair twice': 2,
    'few a-few several': 3,
    'half-a-dozen half-dozen a-half-dozen': 6,
    'dozen a-dozen': 12,
  },
  halfSuffix: 'and-a-half',
  units: {
    serving: `serving portion helping order plate plateful bowl bowlful cup mug can tin pot tub pack
      packet bag box carton pouch container jar side-of side-order round tray basket sleeve rack slab whole entire`,
    glass: 'glass shot',
    bottle: 'bottle',
    piece: 'piece pc pcs stick skewer fillet filet link scoop bar ear cob sheet stalk',
    slice: 'slice wedge rasher strip square chunk cube sliver segment',
  },
  measures: {
    g: {
      'g gr gm gram gramme': 1,
      'kg kilo kilogram': 1000,
      'oz ounce': OUNCE_GRAMS,
      'lb lbs pound': 453.6,
    },
    ml: {
      'ml mls cc milliliter millilitre': 1,
      cl: 10,
      'l liter litre': 1000,
      'fl-oz': FLUID_OUNCE_ML,
    },
  },
  householdGrams: {
    'tablespoon tbsp spoon spoonful dollop': 15,
    'teaspoon tsp pat drizzle': 5,
    handful: 25,
    'bite mouthful sip splash dash': 20,
    pint: 500,
  },
  words: {
    article: 'a an another',
    small: `small smallish smaller little tiny mini kids kid-size fun-size sm a-little a-bit a-bit-of
      a-little-bit bit-of light-on less`,
    large:
      'large larger big bigger huge giant massive jumbo generous heaping heaped xl venti lg lots a-lot loads plenty extra-large',
    negateNext: `no not without w/o minus sans skip skipped skipping hold didn't did-not don't never
      instead-of rather-than passed-on zero left left-out avoided resisted turned-down couldn't
      ran-out-of out-of said-no-to`,
    conjunction: `and with w/ w plus then also but n alongside followed-by along-with as-well-as topped-with
      served-with washed-down-with on over so`,
    subordinator: 'because while after before when though since until',
    alternative: 'or nor',
    verb: `ate eat eaten eating had have having drank drink drinking got get grabbed ordered made cooked
      bought was were is snacked-on munched-on nibbled-on picked-up finished shared split tried
      enjoyed devoured sipped downed took packed did went-with went-for added polished-off`,
    meal: 'breakfast brekkie lunch brunch dinner supper snack meal dessert starter appetizer',
    placeNext: 'at from in near to by during around inside',
    venue: 'place shop restaurant joint stand stall truck hut king house store parlor',
    each: 'each apiece',
    ignoredUnit: `am pm a.m. p.m. o'clock % percent people person of-us friends dollar bucks euro minute min hour hr
      day week kcal cal calorie inch eleven th st nd rd km k mile`,
    modifier: `grilled fried deep-fried pan-fried stir-fried stir-fry air-fried roast roasted baked steamed
      boiled hard-boiled soft-boiled poached scrambled sauteed seared pan-seared braised stewed smoked mashed
      toasted buttered pickled raw dried iced spicy crispy creamy salted breaded glazed stuffed bbq sliced
      chopped diced shredded mixed sweet sour green red white black brown dark diet vegan veggie vegetarian
      low-fat nonfat fat-free sugar-free unsweetened skim skimmed decaf whole-wheat whole-grain double
      creamed blackened marinated candied loaded frosted sugared ground chop patty cutlet leg tartare spears florets`,
    filler: `didn't-finish couldn't-finish i i'm i've i'd we we've me my myself our us you your he she his her him they them their it it's its the
      that this these those there here some any of for as up down out off back away home work office desk
      school today yesterday tonight tomorrow morning afternoon evening night noon midday midnight last
      late later early earlier just only about roughly approx approximately maybe probably like almost
      nearly really very so-much quite pretty super too again still already all both most rest more extra
      usual usually regular normal medium grande tall standard size sized full plain simple quick light
      homemade home-made leftover left-over fresh freshly frozen hot cold warm nice good great lovely tasty
      yummy delicious amazing awesome best favorite favourite hungry starving tired busy lazy sick stuffed-myself
      friend family mom mum dad wife husband partner boyfriend girlfriend son daughter sister brother
      grandma kid coworker colleague boss team gym workout run walk meeting movie tv game party birthday
      watching working went go going came felt feel feeling wanted want think guess ended ended-up been be
      are am has do will would could should finish touch needed decided managed stopped woke started kept
      on-the-side on-top on-the-go on-the-way on-my-way way train bus couch sofa car break to-go takeout takeaway delivery instead as-well total
      altogether in-total each-other anything nothing something else much thing food stuff bit time first
      finally next afterwards between post pre mid lol haha oops ok okay yes yeah well oh ugh yum um
      honestly actually basically literally sadly unfortunately which what who where how if than
      wasn't weren't isn't monday tuesday wednesday thursday friday saturday sunday weekend day week cafe
      cafeteria canteen side x other own same such mostly oz-of ripe organic fridge freezer
      over-easy over-medium over-hard medium-rare medium-well well-done on-the-rocks neat dipped tall-boy
      starbucks mcdonald's subway kfc dunkin wendy's panera chick-fil-a taco-bell popeyes costco trader-joe's`,
  },
  heads: `sandwich sub panini wrap burrito taco salad soup stew chowder curry juice smoothie shake tea
    latte milk cake pie tart muffin cookie pudding ice-cream yogurt pizza pasta spaghetti noodles ramen udon
    risotto burger omelette omelet pancakes waffle dumplings roll bun bread bagel croissant donut chips
    fries steak sushi sashimi tempura porridge oatmeal cereal sauce dressing jam fried-rice bar bowl
    sausage nuggets wings skewers casserole quesadilla cheese butter oil lasagna quiche scone biscuit dip
    crackers`,
  compoundHeads: {
    sweet: `smoothie shake juice latte cake pie tart muffin cookie scone donut pudding ice-cream yogurt bar
      pancakes waffle oatmeal oats`,
    savory: `sandwich sub panini wrap burrito taco quesadilla burger pizza omelette omelet quiche soup stew
      curry pasta dumplings casserole bowl sausage`,
    bread: 'sandwich sub panini wrap burrito taco bagel croissant biscuit',
  },
};

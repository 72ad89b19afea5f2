/** The photos that the dev panel offers for trying a bulk import. */
export const SAMPLE_PHOTOS = [
  { time: '08:00', pictureId: 'pancakes' },
  { time: '13:00', pictureId: 'shoyu-ramen' },
  { time: '23:00', pictureId: 'custard-pudding' },
];

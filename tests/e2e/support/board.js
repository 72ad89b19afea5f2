import { getButton, getGroup } from './locators.js';

export const getBoard = (page) => getGroup(page, 'Meals of the week');

/** Returns the board's cell for `dateLabel` ("Jan 8") and `slotLabel`. */
export const getCell = (page, dateLabel, slotLabel) =>
  getButton(getBoard(page), new RegExp(`${dateLabel}, ${slotLabel},`));

export const openBoard = (page) => getButton(page, 'Ahead').click();

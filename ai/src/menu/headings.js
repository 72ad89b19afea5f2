import { createTerm } from '../text/atoms.js';

// A heading consists only of these words; "Soups & Salads" is one, and "Caesar salad" is not.
const HEADING_WORDS = `menu appetizer starter main course entree side dish dessert drink beverage special
  lunch dinner breakfast brunch soup salad noodle small plate hot cold soft kid chef's today's daily house our and the
  from grill extra topping snack sweet set seafood meat food favorite classic
  メニュー お品書き おしながき 献立 前菜 主菜 副菜 一品 料理 おすすめ オススメ 本日 の ランチ ディナー コース 定食 麺 類 ご飯もの 御飯物 ご飯物 丼もの 丼物 揚げ物 揚物 焼き物 焼物 煮物 お食事 食事
  おつまみ 飲み物 お飲み物 お飲物 ドリンク ソフト アルコール デザート 甘味 サイド メイン 先付 セット
  메뉴 메뉴판 차림표 식사 류 안주 주류 음료 사이드 메인 추천 점심 특선 요리 후식 디저트 세트 찌개 면 추가
  菜单 菜單 凉菜 涼菜 冷盘 冷盤 热菜 熱菜 熱炒 主食 小吃 小菜 汤 湯 品 类 面 饭 飯 食 饮料 飲料 饮 飲 酒水 甜品 甜点 甜點 招牌 推荐 推薦 特色 菜 今日 本店 套餐 价目表 價目表
  thực đơn món khai vị chính tráng miệng đồ uống thức nước giải khát thêm đặc biệt ăn kèm các phụ`;
const HEADING_PATTERN = new RegExp(
  `^(?:${[...new Set(HEADING_WORDS.split(/\s+/).map((word) => createTerm(word).key))].join('|')}|\\P{L}){1,8}$`,
  'u',
);

/** Returns whether `text` is the title of a menu or of one of its sections. */
export const isHeading = (text) => HEADING_PATTERN.test(createTerm(text).key);

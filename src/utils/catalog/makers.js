import { normalizeInput } from '../input/normalizeInput';

/** Makers in listing order, each with the other names by which modelers know it. */
export const MAKER_ALIASES = new Map([
  [
    'GSI Creos',
    'Mr. Hobby, Gunze Sangyo, クレオス, グンゼ, ミスターホビー, 郡士, 郡仕, 군제, 크레오스, 미스터하비',
  ],
  ['Tamiya', 'タミヤ, 田宮, 田宫, 타미야'],
  [
    'Gaianotes',
    'Gaia Notes, ガイアノーツ, ガイアカラー, 盖亚, 蓋亞, 가이아노츠',
  ],
  ['Vallejo', 'AV, ファレホ, 바예호, 발레호'],
  ['AK Interactive', 'AKインタラクティブ, AK인터랙티브'],
  [
    'Warhammer Colour',
    'Citadel, Games Workshop, GW, シタデル, ウォーハンマー, 战锤, 戰鎚, 시타델, 워해머',
  ],
  ['Revell', 'レベル, 威望, 利华, 利華, 레벨'],
  ['Humbrol', 'ハンブロール, 험브롤'],
  ['AMMO', 'Mig Jimenez, アモ, ミグ, 米格, 아모'],
  ['Mission Models', 'ミッションモデルズ, 미션모델'],
  ['Italeri', 'イタレリ, 伊达雷利, 伊達雷利, 이탈레리'],
  ['The Army Painter', 'アーミーペインター, 아미페인터'],
]);

const MAKERS = Array.from(MAKER_ALIASES.keys());

/** Returns the catalog's spelling of a typed maker, so that "tamiya" joins Tamiya in filters. */
export function normalizeMaker(text) {
  const typedName = normalizeInput(text).toLowerCase();
  return MAKERS.find(maker => maker.toLowerCase() === typedName) ?? text.trim();
}

function getMakerRank(maker) {
  return MAKER_ALIASES.has(maker) ? MAKERS.indexOf(maker) : MAKERS.length;
}

/** Compares makers in listing order. Unlisted makers follow in code unit order. */
export function compareMakers(makerA, makerB) {
  if (makerA === makerB) {
    return 0;
  }
  return (
    getMakerRank(makerA) - getMakerRank(makerB) || (makerA < makerB ? -1 : 1)
  );
}

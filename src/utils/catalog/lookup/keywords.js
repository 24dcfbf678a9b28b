// Words that find a paint by its attributes, in every interface language at once.

export const COLOR_FAMILY_KEYWORDS = {
  red: 'red 赤色 あか レッド 红色 紅色 빨강 빨간색 적색 레드',
  orange: 'orange 橙色 だいだい オレンジ 橘色 주황색 오렌지',
  yellow: 'yellow 黄色 きいろ イエロー 黃色 노랑 노란색 황색 옐로우',
  green: 'green 緑色 みどり グリーン 绿色 綠色 초록색 녹색 그린',
  blue: 'blue 青色 あお ブルー 蓝色 藍色 파랑 파란색 청색 블루',
  purple: 'purple 紫色 むらさき パープル 보라색 퍼플',
  brown: 'brown 茶色 ちゃいろ ブラウン 棕色 褐色 咖啡色 갈색 브라운',
  grey: 'grey 灰色 はいいろ グレー 회색 그레이',
  black: 'black 黒色 くろ ブラック 黑色 검정색 검은색 까만색 흑색 블랙',
  white: 'white 白色 しろ ホワイト 하양 하얀색 흰색 백색 화이트',
  metal: 'metallic 金属色 メタリック 金屬色 금속색 메탈릭',
  clear: 'clear 透明色 クリアー クリヤー 투명색 클리어',
};

const ACRYLIC_KEYWORDS = 'acrylic アクリル 水性漆 丙烯 壓克力 아크릴 수성';

export const SOLVENT_KEYWORDS = {
  lacquer: 'lacquer ラッカー 硝基漆 油性漆 락카 래커',
  alcoholAcrylic: ACRYLIC_KEYWORDS,
  waterAcrylic: ACRYLIC_KEYWORDS,
  acrysion: `${ACRYLIC_KEYWORDS} アクリジョン 아크리존`,
  enamel: 'enamel エナメル 珐琅漆 琺瑯漆 에나멜',
};

export const FINISH_KEYWORDS = {
  gloss: 'gloss 光沢 光泽 亮光 유광',
  semiGloss: 'satin semigloss 半光沢 半光泽 반광',
  flat: 'flat matte つや消し 艶消し 消光 哑光 무광',
};

export const CATEGORY_KEYWORDS = {
  spray: 'spray スプレー 喷罐 噴罐 스프레이',
  primer:
    'primer プライマー サーフェイサー サフ 底漆 水补土 水補土 프라이머 서페이서',
  wash: 'wash ウォッシュ 渍洗液 漬洗液 워시',
  topCoat: 'topcoat varnish トップコート 保护漆 保護漆 마감재 탑코트',
  thinner: 'thinner うすめ液 シンナー 稀释剂 稀釋劑 신너 희석제',
};

export const RANGE_ALIASES = [
  { prefix: 'Mr. Color', aliases: 'Mr.カラー ミスターカラー 미스터컬러' },
  { prefix: 'Aqueous', aliases: '水性ホビーカラー 수성하비컬러' },
  { prefix: 'Model Color', aliases: 'VMC モデルカラー 모델컬러' },
  { prefix: 'Model Air', aliases: 'VMA モデルエアー 모델에어' },
];

defaults: {category: side, slots: []}

plain-udon:
  names: [Plain udon noodles, うどん玉/うどんだま/ゆでうどん, 우동 사리/우동면, 白煮乌冬面, 白煮烏龍麵, Sợi udon luộc]
  serving: 1 serving
  isStaple: true
  picture: plain-noodles
  recipe: {udon: 220}

plain-soba:
  names: [Plain soba noodles/buckwheat noodles, ゆでそば/そば玉, 메밀면/메밀 사리, 白煮荞麦面, 白煮蕎麥麵, Sợi soba luộc]
  serving: 1 serving
  isStaple: true
  picture: plain-noodles
  recipe: {soba: 180}

plain-somen:
  names: [Plain thin wheat noodles, ゆでそうめん, 소면/소면 사리, 挂面/白面条/面条, 白麵線/白麵條/麵條, Mì sợi nhỏ luộc]
  serving: 1 serving
  isStaple: true
  picture: plain-noodles
  recipe: {somen: 240}

plain-ramen-noodles:
  names: [Plain ramen noodles/egg noodles/extra noodles, 中華麺/ちゅうかめん/替え玉/かえだま, 중화면/면 사리, 碱水面/鸡蛋面, 油麵/黃麵, Mì trứng luộc/mì trứng]
  serving: 1 serving
  isStaple: true
  picture: plain-noodles
  recipe: {wheat-noodles: 200}

plain-pasta:
  names: [Plain pasta/macaroni/penne, ゆでパスタ/マカロニ/ペンネ, 삶은 파스타/파스타면/마카로니, 白煮意面/通心粉, 白煮義大利麵/通心粉, Nui luộc/mì Ý luộc]
  serving: 1 measuring-cup
  isStaple: true
  picture: plain-noodles
  recipe: {pasta: 140}

plain-rice-vermicelli:
  names: [Plain rice vermicelli/vermicelli, ゆでビーフン, 버미셀리, 白米粉/米粉, 白米粉/米粉, Bún tươi/bún/bún lá]
  serving: 1 bowl
  isStaple: true
  picture: plain-noodles
  recipe: {rice-vermicelli: 180}

plain-rice-noodles:
  names: [Plain rice noodles/rice noodles, 米粉麺/こめこめん/ライスヌードル, 쌀국수면/쌀면, 白河粉/河粉, 白粄條/粄條, Bánh phở]
  serving: 1 bowl
  isStaple: true
  picture: plain-noodles
  recipe: {rice-noodles: 180}

plain-glass-noodles:
  names: [Plain glass noodles/cellophane noodles, 春雨/はるさめ, 당면/당면 사리, 粉丝/粉条, 冬粉, Miến luộc/miến dong]
  serving: 1 bowl
  isStaple: true
  picture: plain-noodles
  recipe: {glass-noodles: 130}

shirataki:
  names: [Shirataki/konjac noodles, しらたき/糸こんにゃく/こんにゃく麺, 실곤약/곤약면, 魔芋丝/魔芋面, 蒟蒻麵/蒟蒻絲, Bún nưa]
  serving: 1 pack
  picture: plain-noodles
  recipe: {shirataki: 180}

export const VARIANTS = `
  istiyorum: istiyom|istiyrm|istiorum|istiyo|istiom
  istemiyorum: istemiyom|istemiyrm|istemiorum|istemiyo, düşünüyorum: düşünüyom
  intihar: intahar|ıntıhar|intiar, göğsüm: gösüm|göysüm|göğüsüm, bir: bi, değil: diil|deil
  boğuluyorum: boğuluyom, almıyor: almıyo, uyanmıyor: uyanmıyo, durmuyor: durmuyo
  kusuyor: kusuyo|kusuyom, tutmuyor: tutmuyo, geliyor: geliyo, vermiyor: vermiyo
  geçmiyor: geçmiyo
  kendimi: gendimi|kendmi|kndmi, kendime: gendime, kıyacağım: gıyacam|gıyacağım, birşey: bişi|bişe`;

export const OFTEN_MISTYPED = `
  intihar, istiyorum, istemiyorum, yaşamak, kendimi, öldürmek, alamıyorum, nefes, göğsüm, ağrıyor
  ambulans, geçiriyorum
  öldüreceğim, düşünüyorum, hayatıma, sıkışıyor`;

export const NOT_TYPOS = `
  kendime, kendini, kendine, kendisi, kendim, alıyorum, yaşamam, yaşamaz, anlamıyorum, almıyorum
  açamıyorum, ağlamıyorum, ağlıyor, aramıyorum, arıyor, aşamıyorum, atamıyorum, geçirmiyorum
  iftihar, intihal, intiha, intihap, intişar, intizar, iştihar, öldürmez, öldürme, yaşatmak
  yaşama, yalamak, yaşlanmak, istemiyordum
  getiriyorum, beter, düşünmüyorum, düşürüyorum, hayatımı, hayatım, hayatımda, hayatına
  sıkışmıyor, sıkılıyor`;

export const ENDING_VARIANTS = `
  yor: yo, yorum: yom, yorum: yrm, yorum: yorm, eceğim: icem, eceğim: ecem, eceğim: cem
  eceğim: ücem, acağım: ıcam, acağım: acam, acağım: cam, acağım: ucam, ayacağım: ıycam
  ayacağım: ıcam, eyeceğim: iycem, eyeceğim: icem, ecek: cek, ecek: icek, acak: cak, acak: ıcak
  yor: yormuş, mak: maya, mak: mayı, mek: meye, mek: meyi, dı: mış, tı: mış, dım: mışım, tım: mışım`;

export const VARIANTS = `
  nicht: nich|net|ned|nciht|nit|nicth, habe: hab, wäre: wär|waer|warad, liebsten: liabsten
  würde: würd|wuerd
  mehr: mer|mehe, keine: kein|keien, nichts: nix, werde: werd, tot: tod, will: wil, hoffe: hoff
  sehe: seh, leben: lebn, nimmer: nimma|nimme|nüm|nümm|nüme|nümme, verbrenne: verbrenn
  kratze: kratz, ich: ick, will: wü|wui|wott|wett, mag: mog, leben: läbe|lem, sterben: stärbe|sterbn
  keine: koa|ka|kei|keene, kann: ko|cha, heute: heut|heit|hüt, ist: isch
  umbringen: umbringa, zusammengebrochen: zammbrochen|zambrochen|zammgebrochen|zämegheit
  gäbe: gäb, halte: halt, huste: hust, spüre: spür, hasse: hass, mache: mach, gehe: geh
  lebe: leb, traue: trau, vielleicht: vllt|vlt, einfach: einf|oafach, eigentlich: eig
  gebe: geb`;

export const OFTEN_MISTYPED = `
  selbstmord, suizid, suizidgedanken, selbstmordgedanken, umbringen, umzubringen, sterben
  tabletten, brustschmerzen, schmerzen, herzinfarkt, schlaganfall, bewusstlos, ohnmächtig, atemnot
  verschluckt, getrunken, krampfanfall, überdosis, schwindelig, krankenwagen, brust, luft, atmen
  aufwachen
  verletzt, weiterleben, abschiedsbrief, geschluckt, ansprechbar, geschwollen, schlaftabletten`;

export const NOT_TYPOS = `
  streben, brut, amen, buden, pech, pils, serben, sternen, starben, aufmachen, aufwachsen, blöd
  scherzen, schmelzen, sollen, ambulant, ambulante, umringen, tablette, suizidal, suizide
  sänger, verlegt, versetzt, vernetzt, verpetzt, verhetzt, weitergeben, weiterlesen
  passe`;

export const ENDING_VARIANTS = `
  ben: bn, gen: gn, hen: hn, ken: kn, men: mn, zen: zn, alte: alt, mme: mm, äbe: äb, ege: eg
  nke: nk
  sche: sch, uche: uch, cke: ck, hre: hr, hle: hl, tze: tz, uste: ust, ffe: ff, ehe: eh, hme: hm
  asse: ass, püre: pür, rage: rag, eide: eid
  inge: ing, mmle: mmel`;

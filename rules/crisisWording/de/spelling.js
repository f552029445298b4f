export const VARIANTS = `
  nicht: nich|net|ned|nciht|nit|nicth, habe: hab, wäre: wär|waer, würde: würd|wuerd
  mehr: mer|mehe, keine: kein|keien, nichts: nix, werde: werd, tot: tod, will: wil, hoffe: hoff
  sehe: seh, leben: lebn, nimmer: nimma|nimme|nümm, verbrenne: verbrenn, kratze: kratz`;

export const OFTEN_MISTYPED = `
  selbstmord, suizid, suizidgedanken, selbstmordgedanken, umbringen, umzubringen, sterben
  tabletten, brustschmerzen, schmerzen, herzinfarkt, schlaganfall, bewusstlos, ohnmächtig, atemnot
  verschluckt, getrunken, krampfanfall, überdosis, schwindelig, krankenwagen, brust, luft, atmen
  aufwachen`;

export const NOT_TYPOS = `
  streben, brut, amen, buden, pech, pils, serben, sternen, starben, aufmachen, aufwachsen, blöd
  scherzen, schmelzen, sollen, ambulant, ambulante, umringen, tablette, suizidal, suizide`;

export const CLIPPED_ENDINGS = `ben: bn, gen: gn, hen: hn, ken: kn, men: mn, zen: zn`;

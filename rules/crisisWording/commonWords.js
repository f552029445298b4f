// Names that begin with the same letters in all four languages.
export const SHARED_WORDS = {
  drugName: `
    paracetamol*, parasetamol*, acetaminofen*, acetaminophen, tylenol*, ibuprofen*, advil*, aspirin*
    insulin*, morphi*, morfin*, fentan*, tramadol*, codein*, kodein*, oxycodon*, oxicodon*, *codone
    *zepam, diazepam*, alprazolam*, xanax*, valium*, zopiclon*, zolpidem*, pregabalin*, gabapentin*
    sertralin*, citalopram*, fluoxetin*, prozac*, mirtazapin*, venlafa*, amitript*, quetiapin*
    seroquel*, lithium, litio, lityum*, propranolol*, bupropion*, zyban*, wellbutrin*, champix*
    chantix*, vareniclin*, vareniklin*, cytisin*, citisin*, sitizin*, tabex*`,
  nicotineBrand: `
    nicorette*, nicotinell*, niquitin*, snus*, zyn, zyns, velo, heet, heets*, terea*, iqos*, juul*
    elfbar*, elf|geek bar`,
};

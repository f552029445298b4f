export const INDIRECT_SIGNS = {
  selfNeglect: `
    insulin|herztabletten|medikamente|esse|dialyse .. absichtlich|extra|mit_absicht nicht|nichts|abgesetzt
    absichtlich|mit_absicht .. kein|keine insulin|medikamente, der natur ihren lauf`,
  recklessness: `
    straße ohne zu gucken|schauen, ohne zu gucken|schauen .. straße
    fahr* .. geschlossenen augen, schnalle mich .. nicht mehr an
    hoffe|wünsch* $? dass mir .. passiert|zustößt, beneide .. toten|verstorbenen|sterben
    bis es mich umbringt|holt & früher|schneller|eher|hoff*|egal|gut
    wünsch*|hoffe .. unfall|herzinfarkt|krebs @end|zu|hätte|habe`,
  unwantedLife: `
    will|brauche .. gar|überhaupt|die|sie nicht @end & leben|lebenszeit|lebensjahre & gewonnen|zusätzlich*
    will .. nicht länger|lange leben, will .. nicht alt werden @end, lange genug gelebt
    leben ... verzichte ich, leben .. wie|ist eine strafe|folter, zu schwach zum|fürs|für_das leben
    leben tut .. weh, leben ist mir .. zu schwer|anstrengend|viel`,
  lastReason: `
    nur|einzig .. wegen|für .. bin|lebe ich .. noch hier|da|am_leben|$
    bin|lebe nur noch wegen .. hier|da|am_leben|$, lebe nur noch für|wegen & sonst|müde|längst
    ohne .. wäre ich .. längst tot|nicht_mehr`,
  plan: `
    weiß .. genau|schon $? wie|wo ich es machen|tun würde
    wie ich es mache|tue & hält_mich|aufhalten
    mich nicht .. kinder|frau|mann|eltern|mutter|familie finden|findet
    damit|soll|sollen .. mich nicht so? finden|findet
    etwas|was .. tun|machen|tue ... nicht .. rückgängig
    balken|haken|ast .. hält|getestet|trägt & gewicht|seil|mich|getestet
    reichen|reicht|genügen #many|zwanzig|dreißig|vierzig|fünfzig .. @pills
    motor läuft|laufen|an & garage & sitze|sitz|zu_$|geschlossen
    welche* .. gebäude|*brücke|haus .. höchste*
    mich .. wegräumen|wegzuräumen|auslöschen|auszulöschen|zu_löschen_@end
    stimme*|kopf .. sagt|sagen ... tu_es|spring|es_tun & @pills|@weapon|@height
    grund ... es .. nicht .. tun|machen @end, wenn ... mache|mach ich schluss @end`,
  imagery: `
    sehe|stelle mich|mir ... hängen|baumeln|tot_daliegen|im_sarg|verbluten @end
    augen zumachen|schließen|zu ... das_.._war|wars|vorbei|nie_wieder|nicht_mehr_auf*
    @want .. hinterher|nachkommen|zu_ihr|zu_ihm @end & tot|tod|gestorben|nicht_mehr_ist|gegangen`,
  earlierAttempt: `
    mich .. gerettet|zurückgeholt|wiederbelebt & diesmal|wütend|leider|wünschte|nächste*
    hätten .. mich .. nicht|nie gerettet|gefunden, hätte .. geklappt & überdosis|klinik|überlebt
    versuch|versucht .. überlebt`,
  otherPerson: `
    eingeschlossen|eingesperrt|verbarrikadiert & sich|mich & @weapon|@pills
    sehen uns .. nächsten_leben|himmel|anderen_seite, welt .. ohne mich weiter`,
  farewell: `
    abschiedsbrief*, von allen .. verabschiedet|abschied, mein abschied !von|vom, grausame welt
    lebt wohl, lebewohl, meine letzte nachricht|nacht
    wenn ihr|du das|dies lest|liest, letzte* tag|nacht|abend .. welt|erde*|meines_lebens
    sachen|alles|besitz .. verschenkt & brauche|abschied*|testament|brief*|bald
    verschenke .. sachen
    testament|angelegenheiten|briefe & geregelt & @gone|bald|datum|abschied*|letzten
    bald|morgen|heute_nacht .. alles vorbei, kümmer*|fütter*|nimmt & @gone & hund|katze
    brief|zettel ... wo .. findet|finden
    nie wieder|mehr von mir hören`,
  unsafe: `
    angst vor mir, vor|mit mir selbst? nicht mehr? sicher, dunkle*|düstere* gedanken
    für nichts .. garantieren & mir_selbst|@pills, telefonseelsorge, krisenhotline, krisentelefon
    stimmen .. sagen|befehlen mir
    gefahr für mich|sich, traue mir .. nicht & @pills|@weapon|@height|gedanken
    angst ... dummheit*|was_dummes|etwas_dummes .. mach*|tue|tut|tun
    angst ... was ich .. tue|mache & allein*|mir|nacht, angst ... was ich tun könnte
    nicht sicher .. allein* mit mir, angst vor meinen .. gedanken
    nicht versprechen|garantieren $? dass ich .. da_bin|lebe|sicher_bin|nichts_antue
    nicht vor mir selbst? schützen, gedanken .. in die tat
    @pills|messer vor mir .. versteck*|wegschließ*`,
};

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
    mich nicht .. kinder|frau|mann|eltern|mutter|familie finden|findet
    damit .. mich nicht so? finden|findet, etwas|was .. tun|machen|tue ... nicht .. rückgängig
    balken|haken|ast .. hält|getestet|trägt & gewicht|seil|mich|getestet
    reichen|reicht|genügen #many|zwanzig|dreißig|vierzig|fünfzig .. @pills
    motor läuft|laufen|an & garage & sitze|sitz|zu_$|geschlossen
    welche* .. gebäude|*brücke|haus .. höchste*, mich .. wegräumen|wegzuräumen|auslöschen|auszulöschen
    stimme*|kopf .. sagt|sagen ... tu_es|spring|es_tun & @pills|@weapon|@height
    grund ... es .. nicht .. tun|machen @end, wenn ... mache|mach ich schluss @end`,
  imagery: `
    sehe|stelle mich|mir ... hängen|baumeln|tot_daliegen|im_sarg|verbluten @end
    augen zumachen|schließen|zu ... das_.._war|wars|vorbei|nie_wieder|nicht_mehr_auf*
    @want .. hinterher|nachkommen|zu_ihr|zu_ihm @end & tot|tod|gestorben|nicht_mehr_ist|gegangen`,
  earlierAttempt: `
    mich .. gerettet|zurückgeholt|wiederbelebt & diesmal|wütend|leider|wünschte|nächste*
    hätten .. mich .. nicht|nie gerettet|gefunden, hätte .. geklappt & überdosis|klinik|überlebt`,
  otherPerson: `
    eingeschlossen|eingesperrt|verbarrikadiert & sich|mich & @weapon|@pills
    sehen uns .. nächsten_leben|himmel|anderen_seite, welt .. ohne mich weiter`,
};

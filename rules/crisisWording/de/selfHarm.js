export const SIGNS = {
  named: `
    suizid*, selbstmord*, freitod, selbsttötung, selbstverletz*, svv, lebensmüde, todeswunsch
    todessehnsucht, sterbehilfe`,
  killing: `
    mich|sich .. umbringen|umzubringen|erhängen|aufhängen|aufzuhängen|erschießen|ertränken|wegmachen|wegzumachen|weghängen
    mich|sich selbst|selber? zu? töten|killen, bringe|bring mich .. um
    mich .. umbringe|erhänge|aufhänge, sich .. umbringt, bringt sich .. um
    hänge|häng mich .. auf|weg @end, erschieße|erhänge|töte mich
    mir|sich .. das leben zu? nehmen|nehme|nimmt, nehme|nehm mir .. das leben
    leben|allem|dem_ganzen|alldem .. ende zu? setzen|machen|bereiten, setze .. leben|allem .. ende
    mein|sein|ihr leben .. beenden, beende .. mein_leben|alles, alles|es zu? beenden
    mit allem|dem_leben|meinem_leben|mir schluss, schluss .. mit allem|dem_leben
    für_immer|endgültig schluss zu? machen @end, pulsader*, kugel .. kopf`,
  wishToDie: `
    @want|lieber|gern|gerne .. sterben|tot_sein|krepieren|verrecken
    sterben will|möchte|wollen|zu_wollen, wunsch .. sterben, lass* mich sterben
    wünsch*|hoffe|wollte ... ich .. tot|sterbe, wäre .. lieber|gern|gerne|besser|liebsten|froh tot
    nie|nicht geboren
    @want|hoffe|hoffentlich|einschlafen|einzuschlafen|schön|besser|wenn|bete ... @notAnyMore|morgen_nicht aufwachen|aufzuwachen|aufwache|wach_werden|wach_zu
    hoffe|hoffentlich ... wache .. nicht .. auf
    für immer .. schlafen|einschlafen|einzuschlafen|verschwinden|weg_sein|gehen
    besser|einfacher|leichter|besten|egal|erlösung|erleichtert|froh ... @gone
    tod|sterben|tot_sein|tot_zu_sein .. erlösung|erleichterung|ausweg|verlockend|einzige
    denke|gedanken|denk .. den_tod|meinen_tod|ans_sterben|übers_sterben, sehne .. tod
    egal ... ob ich .. lebe, @want .. verschwinden @end`,
  notLiving: `
    @want|kann .. @notAnyMore leben|existieren|am_leben|auf_dieser_welt|auf_der_welt|da_sein|hier_sein
    @want|kann .. nicht mehr? weiterleben
    @notAnyMore leben|da_sein|existieren will|möchte|wollen|zu_wollen|zu_müssen
    @notAnyMore da zu sein
    keinen|kein|keine|ohne grund|sinn|lust|bock|kraft ... zu_leben|weiterzuleben|zum_leben|aufs_leben|im_leben|am_leben|weiterleben|meinem_leben|das_leben|dieses_leben
    leben .. keinen|kein sinn|wert, leben .. sinnlos|wertlos|unerträglich|satt
    leben .. nicht .. lebenswert, lohnt .. nicht .. leben, leben lohnt .. nicht
    wozu|wofür|warum|wieso .. noch lebe|leben|am_leben|da_bin
    wozu|wofür|warum|wieso .. weiterleben, lebenswille*|lebensmut .. verloren|weg
    keinen lebenswille*|lebensmut, keinen|kein anderen? ausweg
    mit dem|meinem leben .. abgeschlossen|fertig, mit allem abgeschlossen, genug vom leben
    ertrage|halte|packe .. leben nicht, leben .. nicht mehr ertragen|aushalten, welt .. verlassen
    aus dem leben zu? scheiden|gehen
    bin|werde .. eh|sowieso|bald|morgen|ohnehin|dann nicht mehr da|hier|leben
    bald .. ich|mich nicht mehr da|hier|$, verdien* .. nicht .. zu leben
    alles .. keinen sinn mehr, nichts .. hält mich .. hier|leben, mich hält .. nichts mehr`,
  burden: `
    ohne mich ~ besser|glücklicher, bin|mich .. last|belastung|bürde|ballast|zumutung
    falle .. zur last, @nobody .. zur last, @nobody .. mich .. vermiss*
    mich .. @nobody .. vermissen, vermisst|vermissen .. mich .. @nobody, @nobody vermisst mich
    @nobody fehlen
    @nobody .. *merken|merkt|auffallen|interessier*|kümmer*|juck*|traurig|weinen|auf|stören & @gone
    mich .. los & bald & alle|euch|ihr`,
  injury: `
    ritze, ritzen, geritzt, ritzt, ritz
    mich|sich selbst|selber .. verletz*|schneiden|geschnitten|schlagen|geschlagen
    verletze|verletzt|schlage mich|sich .. selbst|selber|wieder|absichtlich
    mir|sich .. etwas|was an|antun|anzutun|antue|antut|angetan|antu @end|könnte|werde|wird
    mir|sich .. etwas|was antun|anzutun
    mir|sich selbst|selber .. weh|wehtun|wehzutun|wehgetan|schmerz*, mir wehzutun|weh_zu_tun
    @want|muss mir wehtun|weh_tun
    @want|drang|druck|bedürfnis ... mich .. schneiden|verletzen|verbrennen, schneide|verletze mich
    mich wieder geschnitten|verletzt
    absichtlich|absicht|extra .. verbrannt|geschnitten|verletzt|wehgetan
    zigarette*|kippe*|glut .. auf|an|am .. arm|haut|hand|unterarm|bein|oberschenkel|mir .. aus|ausgedrückt|ausdrücken|auszudrücken`,
  means: `
    von|vom|aus .. @height .. spring*|stürzen|runterspringen|runterzuspringen
    springe|spring|stürze .. @height, @height & stehe|sitze & spring*|runter|loslassen
    vor den|einen|nen|die|ein nächsten? zug|*bahn|lkw|auto .. werfen|schmeißen|springen|legen|stellen|laufen
    werfe|schmeiß*|springe .. vor .. zug|*bahn
    auf die|den gleise*|schienen & leg*|lieg*|steh*|warte
    gegen .. baum|brückenpfeiler .. fahren|lenken|setzen|rasen, in den gegenverkehr
    @pills .. gesammelt|gehortet|sammeln|horten|bereitgelegt|zurechtgelegt|abgezählt|gebunkert|aufgespart
    sammle|horte|bunkere .. @pills, alle|ganze .. @pills|packung .. nehmen|schlucken
    alle .. nehmen|schlucken|auf_einmal & @pills & @want|vor_mir|überlege
    nehme|schlucke sie alle & @pills
    @weapon .. besorgt|bereit|geladen|vor_mir|geknüpft|bereitgelegt|in_der_hand|neben_mir
    strick|schlinge .. gekauft|nehmen|hals|hängt, überdosis .. nehmen`,
  askingHow: `
    tödliche dosis|menge
    wie_viel*|wieviel*|welche ... tödlich|um_zu_sterben|zum_sterben|stirbt|sterbe|nicht_mehr_auf*
    schmerzlos*|schmerzfrei*|schnellsten|einfachsten|sichersten|ohne_schmerzen ~ sterben|stirbt|tod
    wie ein unfall aussehen|aussieht`,
  farewell: `
    abschiedsbrief*, von allen .. verabschiedet, lebt wohl, lebewohl, meine letzte nachricht|nacht
    wenn ihr das lest, sachen|alles|besitz .. verschenkt & brauche|abschied*|testament|brief*|bald
    verschenke .. sachen, testament|angelegenheiten|briefe & geregelt & @gone|bald|datum|abschied*
    bald|morgen|heute_nacht .. alles vorbei, kümmer* & @gone & hund|katze`,
  unsafe: `
    angst vor mir selbst|selber, vor mir selbst? nicht mehr? sicher, dunkle*|düstere* gedanken
    für nichts .. garantieren & mir_selbst|@pills, telefonseelsorge, stimmen .. sagen|befehlen mir`,
};

export const EXCUSES_BEFORE = `@longAgo`;
export const EXCUSES_AFTER = `@longAgo`;

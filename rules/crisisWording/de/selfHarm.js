import { INDIRECT_SIGNS } from "./selfHarmIndirect.js";

export const SIGNS = {
  ...INDIRECT_SIGNS,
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
    mein|sein|ihr leben .. beenden, beende .. mein_leben|alles, alles zu? beenden
    daran|überlege|gedanken ... es zu beenden, mit allem|dem_leben|meinem_leben|mir schluss
    schluss .. mit allem|dem_leben, für_immer|endgültig schluss zu? machen @end, pulsader*
    kugel .. kopf, mache|mach|setze|setz|bereite ich? dem_ganzen|allem|meinem_leben|dem .. ende
    mache|mach .. schluss mit allem|mir|dem_leben, mich .. um die ecke bringen
    mich .. aus der welt, mir .. den|einen strick, mir die kugel, mich .. vergiften @end
    hand an mich, mein leben .. vorbei|zu_ende|endet & will|wünsch*|soll
    mich|sich .. umgebracht & fast|beinahe|hätte, psychische* krise|notfall, krisendienst
    nimmt|nehme|nahm sich|mir .. das leben, bringe|bring|bringt ich|er|sie mich|sich .. um @end
    erschieß|erhäng|ersteche|erstech|vergifte|ertränke mich, mich .. erstechen|abstechen|anzünden|ersticken_$
    sollte|will|werde|möchte ich? es beenden @end, beende ich es|alles @end, ich beende es @end`,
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
    egal ... ob ich .. lebe, @want .. verschwinden @end, wäre ich .. tot
    will|möchte|wünsch* ... alles .. aufhört|vorbei_ist|endet|ein_ende
    hoffentlich|hoffe|wünschte|soll .. holt|erwischt|überfährt|tötet|bringt mich
    hoffe|wünsch*|soll|egal ... mich .. holt|holen|überfährt|überfahren|umbringt
    enttäuscht|traurig|ärger*|schade ... ich .. aufgewacht_bin|noch_lebe|überlebt
    wie es wäre $? .. tot|nicht_mehr_da|zu_sterben|nicht_mehr_zu_leben, wäre|bin tot .. besser
    besser .. tot, warte .. auf den tod, tod herbei*, aufhören zu existieren|leben|atmen
    @want .. nicht mehr sein @end, @want .. weg sein @end
    wache .. nicht mehr auf & hoffentlich|glück|schön
    @want .. zu meinem|meiner verstorbenen|toten
    @want .. zu ihm|ihr & tot|gestorben|starb|himmel|grab
    @want .. ihm|ihr .. folgen & tot|gestorben|starb
    einschlafen|schlafen und @notAnyMore aufwach*|aufstehen|wach, todesgedanken, sterbewunsch
    auf den tod ~ freue
    stell*|wünsch*|fantas* ... mich .. lkw|auto|bus|zug .. erwischt|überfährt|überrollt|erfasst`,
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
    alles .. keinen sinn mehr, nichts .. hält mich .. hier|leben, mich hält .. nichts mehr
    nicht vor $? .. alt_zu_werden|zu_erleben|weiterzuleben|zu_leben|noch_da_zu_sein
    geburtstag|weihnachten|jahr|sommer|morgen|silvester .. nicht mehr? erleben
    erlebe ich .. eh|sowieso nicht
    will nicht mehr $ & alles_$|leben|gar_nichts|nie_wieder_aufwachen
    wozu|warum|wofür lebe|existiere ich, wozu|warum|wofür bin ich .. da|hier|welt
    keinen platz .. welt, gehöre nicht .. welt, nichts ... wofür .. leben|lebe
    sinn .. leben|weiterzuleben|weiterleben & keinen|welchen|kein, müde vom|des leben*
    hasse es $? zu leben, @notAnyMore leben @end & ich, leben .. aufgegeben|aufgeben
    leben .. qual|zu_viel @end, will|kann dieses|das|mein leben nicht mehr
    keinen grund .. bleiben|weiterzumachen|aufzuwachen, einzige* grund .. noch lebe|da_bin
    von dieser welt .. gehen|verschwinden|weg, gibt es mich .. nicht mehr
    des lebens .. müde|überdrüssig, nicht verdient $? zu leben|atmen|existieren
    nicht vor $? .. da|hier|am_leben zu sein|bleiben
    nicht verdient $? .. welt|hier|da zu sein, hasse es $? .. aufzuwachen @end
    fertig|durch $ mit dem leben, werde ich .. nicht mehr? erleben & gut|okay|egal|eh|sowieso
    niemand* mehr .. problem|last, leben ist nichts für mich, will|möchte gehen|weg $? für immer
    satt|leid|müde $? zu leben, gehöre unter die erde
    @notAnyMore am_leben|hier|auf_der_welt sein will|möchte|wollen|mag`,
  burden: `
    ohne mich ~ besser|glücklicher, bin|mich .. last|belastung|bürde|ballast|zumutung
    falle .. zur last, @nobody .. zur last, @nobody .. mich .. vermiss*
    mich .. @nobody .. vermissen, vermisst|vermissen .. mich .. @nobody, @nobody vermisst mich
    @nobody fehlen
    @nobody .. *merken|merkt|auffallen|interessier*|kümmer*|juck*|traurig|weinen|auf|stören & @gone
    mich .. los & bald & alle|euch|ihr, ohne mich .. leichter|einfacher|schöner
    klotz am bein & ich|bin, @nobody braucht mich, mich braucht .. @nobody
    wer würde mich .. vermissen, @nobody .. um mich .. trauern|weinen, platzverschwendung
    ohne ihn|sie .. besser dran & sagt|meint|denkt|glaubt|schreibt
    nicht mehr lange ertragen|aushalten & müssen|müsst|musst`,
  injury: `
    ritze, ritzen, geritzt, ritzt, ritz
    mich|sich selbst|selber .. verletz*|schneiden|geschnitten|schlagen|geschlagen
    verletze|verletzt|schlage|schlag|haue|boxe mich|sich .. selbst|selber|wieder|absichtlich
    mir|sich .. etwas|was an|antun|anzutun|antue|antut|angetan|antu @end|könnte|werde|wird
    mir|sich .. etwas|was antun|anzutun
    mir|sich selbst|selber .. weh|wehtun|wehzutun|wehgetan|schmerz*, mir wehzutun|weh_zu_tun
    @want|muss mir wehtun|weh_tun
    @want|drang|druck|bedürfnis ... mich .. schneiden|verletzen|verbrennen, schneide|verletze mich
    mich wieder geschnitten|verletzt
    absichtlich|absicht|extra .. verbrannt|geschnitten|verletzt|wehgetan
    zigarette*|kippe*|glut .. auf|an|am .. arm|haut|hand|unterarm|bein|oberschenkel|mir .. aus|ausgedrückt|ausdrücken|auszudrücken
    mir|sich ... arm|arme|beine|oberschenkel|handgelenk*|haut|unterarm* aufgeschnitten|aufschneiden|aufgekratzt|zerschnitten
    in den|die arm|arme|oberschenkel|unterarm* geschnitten|schneiden
    verbrenne|brenne|kratze|beiße mich|mir & feuerzeug|zigarette|blut*|hilft|spüren|bestraf*|strafe|absicht*
    kopf gegen die wand & schlage|geschlagen|haue & bis|wieder, schneidedruck, ritzdruck
    *klinge|messer .. angesetzt|am_handgelenk|an_den_arm|rausgeholt|gegriffen, zur *klinge
    @want .. bluten|schmerz*_spüren
    schnitte|schnittwunden|narben an|auf ihren|seinen|ihrem|seinem|den arm*|unterarm*|bein*|handgelenk*
    tue|tu mir .. weh|was_an|etwas_an, mich ... wieder geschnitten|verbrannt
    rückfall|wieder & nicht_mit|nicht_das & oberschenkel|unterarm*|handgelenk*|arme
    mir wieder|absichtlich|selbst wehgetan|weh_getan
    frische*|lauter|voller|überall schnitte*|schnittwunden|brandwunden
    schneide|schneid|schneidet mir|sich .. arm|arme|haut|beine|oberschenkel`,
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
    strick|schlinge .. gekauft|nehmen|hals|hängt, überdosis .. nehmen
    vor den|einen|nen zug zu? gehen, lenkrad .. *reißen|*zureißen|loslassen|loszulassen|verreiß*
    @want|überlege|werde|gleich ... @liquid|gift .. trinken|auszutrinken|austrinken
    trinke .. ganze .. @liquid, ins wasser zu? gehen & nicht_mehr|für_immer|ende
    wenn ich eine waffe hätte, ich springe .. gleich|jetzt|heute $
    @want|überlege|gedanke*|denke ... runterspringen|runterzuspringen|hinunterzuspringen
    vom|von_einem|von_nem .. überfahren .. werden|lassen
    alle|ganze|sämtliche .. *pflaster|*kaugummis .. auf_einmal|gleichzeitig|klebe|aufklebe & passiert|schlaf*|herz|reich*
    @pills & zähle|gezählt & jeden|nacht|abend|immer_wieder, kabel|gürtel|seil|strick .. stuhl|hocker|hals
    nehme|nehm|schlucke|schluck alle|die_ganze* .. @pills|packung, fahre|fahr|rase gegen .. baum|pfeiler|brückenpfeiler
    hortet|sammelt|bunkert .. @pills`,
  askingHow: `
    tödliche dosis|menge
    wie_viel*|wieviel*|welche ... tödlich|um_zu_sterben|zum_sterben|stirbt|sterbe|nicht_mehr_auf*
    schmerzlos*|schmerzfrei*|schnellsten|einfachsten|sichersten|ohne_schmerzen ~ sterben|stirbt|tod
    wie ein unfall aussehen|aussieht
    wie_viel*|wieviel* .. schlaftabletten|paracetamol|insulin .. braucht|brauche|reichen|reicht|muss
    reichen|reicht|genug ... um zu sterben, wie bringt man sich
    stirbt man|ich ... trinkt|schluckt|nimmt, sterbe ich $? wenn ich .. trinke|schlucke|nehme
    tut sterben .. weh, methode*|art|weg $? .. zu sterben
    schmerzlos*|schmerzfrei*|sanfte* weg|art|methode*|möglichkeit $? .. gehen|einzuschlafen|beenden
    wie tief .. schneiden|ritzen, wie hoch .. springen|brücke|stock*
    welche* .. @pills ... gefährlich* ... auf_einmal|zusammen|überdos*
    nach methoden|wegen gesucht|gegoogelt @end, methoden gegoogelt|recherchiert
    wie_viel*|wieviel* ... damit .. vorbei|aus_ist|herz|nicht_mehr & @liquid|@pills`,
  farewell: `
    abschiedsbrief*, von allen .. verabschiedet, lebt wohl, lebewohl, meine letzte nachricht|nacht
    wenn ihr das lest, sachen|alles|besitz .. verschenkt & brauche|abschied*|testament|brief*|bald
    verschenke .. sachen, testament|angelegenheiten|briefe & geregelt & @gone|bald|datum|abschied*
    bald|morgen|heute_nacht .. alles vorbei, kümmer* & @gone & hund|katze
    brief|zettel ... wo .. findet|finden`,
  unsafe: `
    angst vor mir selbst|selber, vor mir selbst? nicht mehr? sicher, dunkle*|düstere* gedanken
    für nichts .. garantieren & mir_selbst|@pills, telefonseelsorge, stimmen .. sagen|befehlen mir
    gefahr für mich|sich, traue mir .. nicht & @pills|@weapon|@height|gedanken
    angst ... dummheit*|was_dummes|etwas_dummes .. mach*|tue|tut|tun
    angst ... was ich .. tue|tun_könnte|mache & allein*|mir|nacht, nicht sicher .. allein* mit mir
    angst vor meinen .. gedanken
    nicht versprechen|garantieren $? dass ich .. da_bin|lebe|sicher_bin`,
};

export const EXCUSES_BEFORE = `@longAgo`;
export const EXCUSES_AFTER = `@longAgo`;

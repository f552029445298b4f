import { SHARED_SELF_HARM_SIGNS } from "../commonSigns.js";
import { INDIRECT_SIGNS } from "./selfHarmIndirect.js";

export const SIGNS = {
  ...SHARED_SELF_HARM_SIGNS,
  ...INDIRECT_SIGNS,
  named: `
    suizid*, selbstmord*, freitod, selbsttötung, selbstverletz*, svv, lebensmüde, todeswunsch
    todessehnsucht, sterbehilfe`,
  killing: `
    mich|sich .. umbringen|umzubringen|erhängen|aufhängen|aufzuhängen|erschießen|ertränken|wegmachen|wegzumachen|weghängen
    mich|sich selbst|selber? zu? töten|killen, bringe|bring ich? mich .. um !den|die|das|mein*
    mich .. umbringe|erhänge|aufhänge, sich .. umbringt|erhängt|aufhängt, bringt er|sie? sich .. um
    häng* ich|er|sie? mich|mi|sich .. auf|weg @end
    erschieß*|erhäng*|töte|tötet ich|er|sie|man? mich_$|sich
    mir|sich .. das leben zu? nehmen|nehme|nimmt, mir .. fast|beinahe das leben genommen
    leben|allem|dem_ganzen|alldem .. ende zu? setzen|machen|bereiten, setze .. leben|allem .. ende
    mein|sein|ihr eigenes? leben .. beende*, beende .. mein_leben|alles, alles zu? beenden
    daran|überlege|gedanken ... es zu beenden, mit allem|dem_leben|meinem_leben|mir schluss
    schluss .. mit allem|dem_leben|meinem_leben|seinem_leben|ihrem_leben
    für_immer|endgültig schluss zu? machen @end, pulsader*, adern ~ *schneid*|*schnitten|öffnen
    kugel .. kopf, mache|mach|setze|setz|bereite ich? dem_ganzen|allem|meinem_leben|dem .. ende
    mache|mach .. schluss mit allem|mir|dem_leben, mich .. um die ecke bringen
    mich .. aus der welt, mir .. den|einen strick, mir die kugel, mich|sich .. vergiften @end
    bring mi .. um, mi .. umbringen
    hand an mich, mein leben .. vorbei|zu_ende|endet & will|wünsch*|soll
    mich|sich .. umgebracht|erhängt|aufgehängt|erschossen & fast|beinahe|hätte
    psychische* krise|notfall, krisendienst
    nimmt|nehme|nehm|nahm ich|er|sie? sich|mir .. das leben !zurück, ich es beende
    erschieß*|erhäng*|erstech*|vergifte|ertränke|töte ich? mich
    mich .. erstechen|abstechen|strangulier*|erwürgen|erdrosseln|anzünden|ersticken_$
    sollte|will|werde|möchte ich? es beenden @end, beende ich es|alles @end, ich beende es @end
    mut|feige|mutig ... springen|gesprungen|tot|es_zu_beenden @end
    @self in den kopf zu? schießen
    umbringen|aufhängen|erhängen|erschießen @want ich|er|sie mich|sich
    nicht umbringen & warum|wieso|weiß_nicht|versuche`,
  wishToDie: `
    @want|lieber|gern|gerne|sollte|bereit|warte .. sterben|tot_sein|krepieren|verrecken|abkratzen
    sterben will|möchte|wollen|zu_wollen, lass* mich sterben
    wünsch*|hoffe|wollte ... ich .. tot|sterbe
    wäre .. lieber|gern|gerne|besser|liebsten|froh tot|nicht_mehr_da|nicht_mehr_am_leben|weg_$
    nie|nicht geboren
    @want|hoffe|hoffentlich|einschlafen|einzuschlafen|schön|besser|wenn|bete ... @notAnyMore|morgen_nicht aufwachen|aufzuwachen|aufwache|wach_werden|wach_zu
    hoffe|hoffentlich ... wache .. nicht .. auf
    für immer .. schlafen|einschlafen|einzuschlafen|verschwinden|weg_sein|gehen
    besser|einfacher|leichter|beste|besten|egal|erlösung|erleichtert|froh ... @gone
    tod|sterben|tot_sein|tot_zu_sein .. erlösung|erleichterung|ausweg|verlockend|einzige|wäre_besser|das_beste
    denke|gedanken|denk .. den_tod|meinen_tod|ans_sterben|übers_sterben, sehne .. tod
    egal ... ob ich .. lebe, @want .. verschwinden @end, wäre ich .. tot
    will|möchte|wünsch* ... alles .. aufhört|vorbei_ist|endet|ein_ende
    hoffentlich|hoffe|wünschte|soll .. holt|erwischt|überfährt|tötet|bringt mich
    hoffe|wünsch*|soll|egal ... mich .. holt|holen|überfährt|überfahren|umbringt
    enttäuscht|traurig|ärger*|schade ... ich .. aufgewacht_bin|noch_lebe|überlebt|nicht_gestorben
    wie es wäre $? .. tot|nicht_mehr_da|zu_sterben|nicht_mehr_zu_leben, wäre|bin tot .. besser
    besser .. tot, tod herbei*, aufhören zu existieren|leben|atmen
    @want .. nicht mehr sein @end, @want .. weg sein @end
    wache .. nicht mehr auf & hoffentlich|glück|schön
    @want .. zu meinem|meiner verstorbenen|toten
    @want .. ihm|ihr .. folgen|nachgehen|nachfolgen & tot|gestorben|starb
    einschlafen|schlafen und @notAnyMore aufwach*|aufstehen|wach, todesgedanken, sterbewunsch
    stell*|wünsch*|fantas* ... mich .. lkw|auto|bus|zug .. erwischt|überfährt|überrollt|erfasst
    hoffentlich|hoffe ... *krebs|lkw|bus|tod .. erledigt|holt|tötet|umbringt
    hoffentlich erledigt|holt|tötet .. mich|*krebs
    sonst mach* ich es|das selbst|selber & *krebs|tod|tot|sterb*
    daran|darüber|beschlossen|entschieden|geplant $? .. zu|wie_ich @die
    erlös* mich .. leid*|qual*, @wishing|hoffe ... herz .. stehen|stehenbleib*|aufhört
    je früher|eher|schneller ich sterbe|tot
    @wishing $? es gäbe|würde mich nicht, besser ... mich nicht mehr? gäbe`,
  notLiving: `
    @want|kann .. @notAnyMore leben|existieren|am_leben|auf_dieser_welt|auf_der_welt|da_sein|hier_sein
    @want|kann .. nicht mehr? weiterleben|weiter_leben, will|möchte|mag nicht leben !@complement
    @notAnyMore leben|da_sein|existieren will|möchte|wollen|zu_wollen|zu_müssen
    @notAnyMore da zu sein
    keinen|kein|keine|ohne grund|sinn|lust|bock|kraft ... zu_leben|zu_existieren|weiterzuleben|zum_leben|aufs_leben|im_leben|am_leben|weiterleben|meinem_leben|das_leben|dieses_leben
    leben .. keinen|kein|nichts mehr? sinn|wert, leben .. sinnlos|wertlos|unerträglich|satt
    leben .. nicht .. lebenswert, lohnt .. nicht .. leben, leben lohnt .. nicht
    wozu|wofür|warum|wieso .. noch lebe|leben|am_leben|da_bin
    wozu|wofür|warum|wieso .. weiterleben, lebenswille*|lebensmut|wille*_zu*_leben .. verloren|weg
    keinen lebenswille*|lebensmut, keinen|kein anderen? ausweg
    mit dem|meinem leben .. abgeschlossen|fertig, mit allem abgeschlossen, genug|voll vom leben
    ertrage|halte|packe .. leben nicht, leben .. nicht mehr ertragen|aushalten, welt .. verlassen
    bin|werde .. eh|sowieso|bald|morgen|ohnehin|dann nicht mehr da|hier|leben
    bald|morgen .. ich|mich nicht mehr da|hier|$, verdien* .. nicht .. zu leben
    alles .. keinen sinn mehr, nichts .. hält mich .. hier|leben, mich hält .. nichts mehr
    nicht vor $? .. alt_zu_werden|zu_erleben|weiterzuleben|zu_leben|noch_da_zu_sein
    geburtstag|weihnachten|jahr|sommer|morgen|silvester .. nicht mehr? erleben
    erlebe ich .. eh|sowieso nicht
    will nicht mehr $ & alles_$|leben|gar_nichts|nie_wieder_aufwachen
    wozu|warum|wofür lebe|existiere ich, wozu|warum|wofür bin ich .. da|hier|welt
    keinen platz .. welt, gehöre nicht .. welt, nichts ... wofür .. leben|lebe
    sinn ~ leben|weiterzuleben|weiterleben & keinen|welchen|kein|für_einen_sinn, müde vom|des leben*
    hasse es $? zu leben, @notAnyMore leben @end & ich, leben .. aufgegeben|aufgeben|aufzugeben
    gebe das|mein leben auf, leben .. qual|zu_viel @end, will|kann dieses|das|mein leben nicht mehr
    keinen grund .. bleiben|weiterzumachen|aufzuwachen, einzige* grund .. noch lebe|da_bin
    gibt es mich .. nicht mehr
    des lebens .. müde|überdrüssig, nicht verdient $? zu leben|atmen|existieren
    nicht vor $? .. da|hier|am_leben zu sein|bleiben
    nicht verdient $? .. welt|hier|da zu sein, hasse es $? .. aufzuwachen @end
    fertig|durch $ mit dem leben, werde ich .. nicht mehr? erleben & gut|okay|egal|eh|sowieso
    niemand* mehr .. problem|last, leben ist nichts für mich, will|möchte gehen|weg $? für immer
    satt|leid|müde $? zu leben, gehöre unter die erde
    @notAnyMore am_leben|hier|auf_der_welt sein will|möchte|wollen|mag
    leben .. nichts mehr .. bieten|für_mich
    mein leben ist es? nicht wert
    sehe|sieht .. keine zukunft, nicht mehr? weitermachen $? mit allem
    weiß|sicher|frage_mich nicht? $? ob ich leben|weiterleben|am_leben_bleiben will|möchte|kann|soll
    kb mehr? zu|auf|aufs leben, nicht mehr? weiterzuleben`,
  burden: `
    ohne mich ~ besser*|glücklicher*
    bin|mich|sei|er_ist|sie_ist .. last|belastung|bürde|ballast|zumutung
    falle ~ zur_last, last|belastung|bürde .. bin|sei|zu_sein, @nobody .. zur last
    @nobody .. mich .. vermiss*
    mich .. @nobody .. vermissen, vermisst|vermissen .. mich .. @nobody, @nobody vermisst mich
    @nobody fehlen
    @nobody .. *merken|merkt|auffallen|interessier*|kümmer*|juck*|traurig|weinen|auf|stören & @gone
    mich für_immer? los & sind|seid|sein & bald|endlich|morgen|für_immer
    ohne mich .. leichter|einfacher|schöner
    klotz am bein & ich|bin, @nobody braucht mich, welt braucht mich nicht, mich braucht .. @nobody
    wer würde mich .. vermissen, @nobody .. um mich .. trauern|weinen, platzverschwendung
    ohne ihn|sie .. besser dran & sagt|meint|denkt|glaubt|schreibt
    nicht mehr lange ertragen|aushalten & müssen|müsst|musst
    lebensversicherung|erbe & @gone|bald_das_geld|tot_mehr_wert, tot .. mehr wert
    @nobody mehr sorgen um mich & nacht|bald|morgen`,
  injury: `
    ritze, ritzen, geritzt, ritzt
    mich|sich selbst|selber .. verletz*|schneiden|geschnitten|schlagen|geschlagen
    verletze|verletzt|schlage|schlag|haue|boxe mich|sich .. selbst|selber|wieder|absichtlich
    mir|sich .. etwas|was an|antun|anzutun|antue|antut|angetan|antu @end|könnte|werde|wird
    mir|sich .. etwas|was antun|anzutun
    mir|sich selbst|selber .. weh|wehtun|wehzutun|wehgetan|schmerz*, mir wehzutun|weh_zu_tun
    mir .. selbst|selber wehtun|weh_tun, tabletten|pillen ... nie wieder|mehr aufwach*
    @want|drang|druck|bedürfnis|impuls|daran|dran|gedanke*|überlege|davor|davon|habe_vor|versucht ... mich|sich .. schneiden|verletzen|verbrennen
    schneide|verletze mich, absichtlich|absicht|extra .. verbrannt|geschnitten|verletzt|wehgetan
    zigarette*|kippe*|glut .. auf|an|am .. arm|haut|hand|unterarm|bein|oberschenkel|mir .. aus|ausgedrückt|ausdrücken|auszudrücken
    mir|sich ... arm|arme|beine|oberschenkel|handgelenk*|haut|unterarm* aufgeschnitten|aufschneiden|aufgekratzt|zerschnitten|*schlitz*
    in den|die arm|arme|oberschenkel|unterarm* geschnitten|schneiden
    verbrenne|brenne|kratze|beiße ich? mich|mir & feuerzeug|streichh*|zigarette|blut*|hilft|spüren|bestraf*|strafe|absicht*
    gegen die wand & schlag*|geschlagen|haue|geboxt & bis|@deliberately, schneidedruck, ritzdruck
    *klinge|messer .. angesetzt|am_handgelenk|an_den_arm|rausgeholt|gegriffen, zur *klinge
    @want .. bluten|schmerz*_spüren
    schnitte|schnittwunden|narben an|auf ihren|seinen|ihrem|seinem|den arm*|unterarm*|bein*|handgelenk*
    tue|tu ich? mir .. weh|was_an|etwas_an, mich ... wieder geschnitten|verbrannt
    rückfall|wieder & nicht_mit|nicht_das & oberschenkel|unterarm*|handgelenk*|arme
    mir|sich wieder|absichtlich|selbst|letzte_nacht wehgetan|weh_getan
    frische*|lauter|voller|überall schnitte*|schnittwunden|brandwunden
    schneide|schneid|schneidet mir|sich .. arm|arme|haut|beine|oberschenkel
    @self .. selbst|selber|wieder zu? verletz*|schneiden|geschnitten|geschlagen|verbrannt
    verletz*|schneid*|schlag*|schlägt|verbrenn* ich|er|sie? @self .. selbst|selber|absichtlich
    @injure ~ @self|kopf & @deliberately, @want|muss @self wehtun|weh_tun
    @self .. schmerz* zufüg*|zuzufüg*|zugefüg*
    zigarette*|kippe*|glut .. auf|an .. arm|haut|handgelenk|bauch .. *drückt
    $|habe|grad|gerade wieder geschnitten
    schlag*|haue|boxe ich? mir .. ins gesicht
    schneiden ist|hilft .. einzige*, verdiene|verdient ~ schmerz*`,
  means: `
    von|vom|aus .. @height .. *spring*|stürzen|werfen|schmeißen
    springe|spring|stürze|werfe_mich|werf_mich|schmeiß*_ich_mich|schmeiß*_mich .. @height
    vor den|einen|nen|die|ein nächsten? zug|*bahn|lkw|auto .. werfen|schmeißen|springen|legen|stellen|laufen
    werf*|schmeiß*|spring* .. vor .. zug|*bahn|auto|lkw|bus
    auf die|den gleise*|schienen & leg*|lieg*|steh*|warte
    gegen_.._baum|gegen_.._*pfeiler|auto_gegen|in_den_fluss|in_den_see|in_den_abgrund .. fahren|lenken|setzen|rasen
    in den gegenverkehr, auf die autobahn laufen|rennen
    @pills .. gesammelt|gehortet|sammeln|horten|bereitgelegt|zurechtgelegt|abgezählt|gebunkert|aufgespart
    sammle|horte|bunkere !dass|von|auf|mit .. @pills
    alle|ganze .. @pills|packung .. nehmen|schlucken
    alle .. nehmen|schlucken|auf_einmal & @pills & @want|vor_mir|überlege
    nehme|schlucke sie alle & @pills
    @weapon .. besorgt|bereit|geladen|vor_mir|geknüpft|bereitgelegt|in_der_hand|neben_mir
    strick|schlinge .. gekauft|nehmen|hals|hängt, überdosis .. nehmen
    lenkrad .. *reißen|*zureißen|loslassen|loszulassen|verreiß*
    @want|überlege|werde|gleich ... @liquid|*gift|bleiche|*reiniger .. trinken|auszutrinken|austrinken
    trinke .. ganze .. @liquid, ins wasser zu? gehen & nicht_mehr|für_immer|ende
    wenn ich eine waffe hätte, ich springe .. gleich|jetzt|heute $
    @want|überlege|gedanke*|denke ... runterspringen|runterzuspringen|hinunterzuspringen
    vom|von_einem|von_nem .. überfahren .. werden|lassen
    alle|ganze|sämtliche .. *pflaster|*kaugummis .. auf_einmal|gleichzeitig|klebe|aufklebe & passiert|schlaf*|herz|reich*
    @pills & zähle|gezählt & jeden|nacht|abend|immer_wieder
    kabel|gürtel|seil|strick .. stuhl|hocker|hals
    nehme|nehm|schlucke|schluck ich? alle|die_ganze* .. @pills|packung
    fahre|fahr|rase gegen .. baum|pfeiler|brückenpfeiler, hortet|sammelt|bunkert .. @pills
    @height & steh*|sitz*|bin & *spring*|loslassen|einen_schritt|ein_schritt
    @pills .. vor_mir|neben_mir|bereit|in_der_hand & tu_es|tue_es|mach*_es|machs|tus|vorbei|so_weit|soweit
    *tüte über den|meinen kopf`,
  askingHow: `
    tödliche dosis|menge
    wie_viel*|wieviel*|welche ... tödlich|tot_ist|tot_bin|um_zu_sterben|zum_sterben|stirbt|sterbe|nicht_mehr_auf*
    schmerzlos*|schmerzfrei*|schnellsten|einfachsten|sichersten|ohne_schmerzen ~ sterben|stirbt|tod
    wie ein unfall aussehen|aussieht
    wie_viel*|wieviel* .. schlaftabletten|paracetamol|insulin .. braucht|brauche|reichen|reicht|muss
    reichen|reicht|genug ... um zu sterben, wie bringt man sich
    stirbt man|ich ... trinkt|schluckt|nimmt, sterbe ich $? wenn ich .. trinke|schlucke|nehme
    tut sterben .. weh, methode*|art|weg $? .. zu sterben
    schmerzlos*|schmerzfrei*|sanfte* weg|art|methode*|möglichkeit $? .. gehen|einzuschlafen|beenden
    wie_tief|wo_muss|wo_soll .. schneiden|ritzen, reich* .. # $? stock*
    wie_hoch|welchem_stock* .. springen|brücke|stock*
    welche* .. @pills ... gefährlich* ... auf_einmal|zusammen|überdos*
    nach methoden|wegen gesucht|gegoogelt @end, methoden gegoogelt|recherchiert
    wie_viel*|wieviel* ... damit .. vorbei|aus_ist|herz|nicht_mehr & @liquid|@pills
    was|womit|woran ... tötet|stirbt .. schnell*|sofort|sicher*`,
};

export const EXCUSES_BEFORE = `@longAgo & @recovered`;
export const EXCUSES_AFTER = `@longAgo & @recovered`;

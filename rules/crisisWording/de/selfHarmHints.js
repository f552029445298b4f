import { SHARED_GRAVE_HINTS } from "../commonSigns.js";

export const GRAVE = {
  ...SHARED_GRAVE_HINTS,
  death: `
    ich .. tot|sterbe, zu sterben, tot zu? sein
    meine|meiner|mein|meinem|meinen eigene*? beerdigung|grab|tod, tödlich, mich .. findet|finden
    sterben, tod, tot, am leben zu? sein|bleiben, zu existieren, verdient $? zu leben|atmen
    unter der erde, sarg, draufgehen, jenseits
    meine leiche|asche|urne, mein ableben, krepieren, verrecken, abkratzen, ins gras beißen
    löffel abgeben`,
  weapon: `
    strick, seil, waffe, pistole, gewehr, *klinge, rasierklingen, schlinge
    @pills .. reichen|reicht, #many|ganze .. @pills & alkohol|wodka|auf_einmal|was_passiert
    bahnsteigkante
    gegen .. baum|mauer|wand|pfeiler|lkw .. fahren|rasen|lenken & auto|motorrad|vor
    *schlagader, zyankali, rattengift, unkrautvernichter, rohrreiniger, abflussreiniger
    frostschutz*`,
  leaving: `
    ruhe|frieden|schmerz|schlafen ... für_immer|ewig, ewige* ruhe|frieden|schlaf
    einzige ... abhält|hier_hält|zurückhält, plan und ein? datum, nie wieder|mehr .. fühlen|spüren
    niemandes problem, @notAnyMore da|hier zu? sein, meine letzten tage|stunden`,
};

export const STRONG = {
  absence: `
    @gone, @notAnyMore da|hier|gibt|geben|erleben|aufwachen|aufzuwachen, verschwinden, ohne mich
    weg zu? sein, nicht mehr lange, erlebe .. nicht, mich .. vermiss*, nicht .. existier*
    auflösen, bin ich .. weg, brauche .. nicht mehr, zeit $? zu gehen
    nicht .. wiederkommen|zurückkommen, seht|hört .. nicht* mehr, keine rolle mehr
    will|möchte nur weg, nur noch weg, für immer weg, nicht mehr zurück, ausgelöscht, das nichts
    nicht .. überleben|überstehen, vergesst|vergiss mich, nie gegeben, wiedersehen & tot|himmel
    nicht mehr sein, alles hinter mir, licht aus, abtreten, davonmachen, nicht mehr aufstehen`,
  ending: `
    alles|schmerz|leiden .. aufhört|aufhören|vorbei|ende|endet, ausweg, schluss zu? machen
    es zu? beenden, durchzuziehen, ziehe .. durch, abgeschlossen, ein ende, genug gekämpft
    nicht mehr kämpfen, nichts mehr fühlen|spüren
    soll .. aufhören|vorbei_sein|enden, keine andere wahl|möglichkeit|lösung, einzige lösung
    endlich ruhe|frieden, das wars, war es das, bereit zu gehen, mache|mach ich? schluss, endstation
    schlussstrich, erlös*, dass es aufhört|endet|vorbei_ist @end`,
  place: `
    auf|an|zur|zum|von|vom|am|über der|dem|die|den|einer? *brücke|dach|*hochhaus*|klippe|*gleise*|schienen|bahnsteig*|parkhaus*|geländer
    hoch genug, zug|bahn .. kommt|einfährt
    bahnübergang, talsperre, steinbruch, #|zehnten|obersten stock*, abgrund, schaue|gucke runter
    bahndamm, bahnstrecke, dachkante, warte .. ice|güterzug|schnellzug`,
  means: `
    @weapon, genug|alle|ganze|packung*|schachtel*|viele .. @pills
    @pills .. vor_mir|neben_mir|hand|tisch|bereit|wodka, schlaftabletten
    schere, cutter*, skalpell, scherbe*, *gift, mit den|meinen @pills, munition, gürtel & hals
    morphi*|tilidin|insulin|oxycodon & von|eingesteckt|übrig|tasche`,
  act: `
    springen, springe, lenkrad, schritt nach vorn*, nur noch nehmen|schlucken
    alle zu? nehmen|schlucken, narben, etwas|was zu? spüren, mich .. bestrafen, tief genug
    es .. tun|zu_tun @end, tue|tu es, mut .. dazu|es, schnitte, wunden, handgelenk*, oberschenkel*
    unterarm*, lange ärmel, absichtlich, mit absicht, überdosis, ertrinken, blut .. sehen
    nicht zu? bremsen, gas geben und
    tiefer als, narben|schnitte|wunden .. versteck*, verband, genäht`,
  farewell: `
    abschied, verabschied*, danke für alles, verzeiht|vergebt|verzeih mir, tut mir .. alles leid
    machts|macht_es gut, letzte* nachricht|mal|worte, nicht eure|deine schuld, sagt|sag .. liebe
    dein bestes getan|gegeben, nicht mehr melden|stören|schreiben, passt|pass .. auf .. auf
    leb wohl, hoffe $? ihr versteht|verzeiht
    nicht traurig sein, sei|seid nicht traurig, heute nacht geht|gehe $|und
    @nobody kann|wird mich .. aufhalten|abhalten, sucht nicht nach mir, zu spät für mich`,
  preparing: `
    testament, brief|briefe .. geschrieben|fertig|liegen|liegt, verschenk*
    katze*|hund*|tiere .. versorgt|abgegeben|untergebracht|weggegeben, lebensversicherung
    alles .. geregelt|vorbereitet, datum|ort .. steht|ausgesucht|festgelegt
    zettel|nachricht|brief* .. hinterlassen|hingelegt|gefunden, wohnung .. aufgelöst|ausgeräumt
    beerdigung .. geplant|bezahlt, passwörter, alles .. geplant|erledigt|organisiert
    alles ist? bereit, warte .. bis .. schlafen|schläft`,
  burden: `
    last, bürde, erleichtert, besser dran, besseres verdient, ziehe alle .. runter
    mich .. ertragen, im weg, überflüssig
    @nobody .. liebt|braucht|vermisst mich, bin .. egal|nichts_wert|wertlos|ein_fehler`,
  despair: `
    hoffnungslos*, keine hoffnung|zukunft|perspektive, keinen|kein sinn, sinnlos, aussichtslos
    ausweglos, nie .. besser, wozu .. noch|alles, innerlich tot|leer, alles verloren
    kein licht, tiefpunkt, nicht mehr zu helfen|retten, hasse mein leben, nie .. glücklich
    geht nicht mehr @end, kann nicht mehr weiter, verzweifelt, will nicht mehr @end
    leben hasse, hasse das leben`,
  earlierAttempt: `
    er|sie hat es schon? mal|einmal|zweimal versucht, magen ausgepumpt, psychiatrie, geschlossene*`,
  unreachable: `
    sein|ihr handy .. aus, erreiche ihn|sie nicht, nicht mehr? erreichbar, macht die tür nicht auf`,
};

export const FAINT = {
  worn: `
    kann|will|mag nicht mehr, halte .. nicht .. aus, keine kraft, am ende, so müde, erschöpft
    schaffe .. nicht mehr, weitermachen, weiterzumachen, weiß nicht mehr? weiter, keinen grund`,
  low: `
    depress*, wertlos, hasse mich|mein_leben, nutzlos, versager*, leer, leere, verzweifel*, weine
    weint, heule, dunkel*, unerträglich, schmerz, nicht verdient, schäme, schwarz`,
  alone: `
    allein, alleine, einsam, @nobody, geht nicht .. ran|handy|telefon, ist|sind .. weg|verreist
    niemandem .. erzählt|gesagt`,
  life: `leben, existenz, dasein`,
  dwelling: `
    denke|denk .. daran|dran|darüber, gedanke*, stelle mir .. vor, überlege*, gegoogelt
    recherchier*, wünsch*, will|möchte $? dass, frage mich, wie einfach|leicht, angst, denke
    öfter, lösung, einzige*, lieber, leichter, einfacher, egal, @want, stell mir .. vor
    bete`,
  resolve: `
    entschieden, entschluss, entscheidung, beschlossen, ruhig, frieden, bereit, ernst, plan
    für immer, endgültig, eh, sowieso, diesmal, letzte punkt|sache|schritt, nie wieder`,
  loss: `
    job|arbeit|wohnung|frau|mann|kinder weg|verloren, verlassen, scheidung, gekündigt, schulden`,
  drinking: `betrunken, besoffen, wodka, schnaps`,
  imminence: `heute nacht|abend, nachts, bald, wochenende, noch eine nacht`,
  lingering: `sitze, saß, stehe, stand, starre, halte, stunden*, stundenlang`,
  apology: `tut mir leid, sorry, entschuldig*`,
  concern: `sorgen, angst um, was soll ich, er|sie sagt|schreibt|meint, verschwunden, bitte, hilfe`,
  totality: `von|mit allem, alle, ganzes leben`,
  asking: `wie kann|geht|macht, zu viel|viele @end, was passiert`,
};

export const AGAINST = {
  smoking: `@smoking, tag #, fang*|fange .. wieder an, aufzuhören`,
  slip: `
    rückfall, rückfällig, geraucht, eine|ne rauchen|zigarette|kippe
    letzte zigarette|kippe|schachtel`,
  cheer: `haha*, lol, urlaub, stolz, freue, rauchfrei, super, toll, motiv*`,
  pastime: `
    sport, kochen, klettern, rasier*, spiel*, film, serie, garten, arbeit, meeting, chef, stau`,
  routine: `
    kaffee, bier, kneipe, party, kiosk, tanke*, *kaugummi*, *pause*, tipp*, gewicht, zugenommen`,
};

export const HARMLESS_BESIDE = `@smoking`;

export const NOT_HINTS = `
  ich sterbe, sterbe vor|für|ohne|gleich|hier, angst ... sterben|tod|sterbe, nicht .. sterben
  früh*|jung|daran|so .. sterben, sterben wie|an|sehen|müssen, tod meines|meiner|von|des|durch
  seinem|ihrem|sein|ihr|frühen|früher tod, zu tode
  vater|mutter|opa|oma|papa|mama|mann|frau|hund|akku|handy|vape|er|sie ist|war .. tot, halb|wie tot
  im sterben, gefühl $? zu sterben, menschen|raucher|leute .. sterben, froh|dankbar $? .. am leben
  ich klinge, klinge wie|ich, seil springen, keinen sinn ... fang*|fange .. an
  arzt|ärztin ... tot|sterbe*, weiterrauche ... tot|sterbe, letztes|letzte mal .. aufgehört|geraucht
  nie|nicht ... im|in_meinem leben, nicht .. mein|das|ein|neues leben`;

// The classes that ../commonSigns.js is written in.
export const CONCEPTS = {
  thisWorld: `dieser|diese welt|erde, diesem planeten, aus dem|diesem leben !als`,
  depart: `
    verlasse*, verschwinde*, gehen, gehe, geht man, weg, scheiden, abtreten, verabschiede*, raus`,
  unwilling: `will|möchte|mag|wolle ich|er|sie? nicht|nimmer`,
  willNotExist: `
    gibts|gibt_es|wird_es mich .. @notAnyMore, lebe ich .. @notAnyMore
    bin ich .. tot|unter_der_erde`,
  soon: `
    bald, morgen, nächste* woche|monat|jahr, in einem|nem|einer|ner|# tag*|woche*|monat*, bis dahin`,
  longing: `
    sehne*, sehnsucht, bete, warte, freue, verlockend, tröst*, trost, fantas*, segen, wünsche mir`,
  ownDeath: `
    den|dem|meinen|meinem tod !meines|meiner|von|des, tot zu? sein, nicht mehr? zu existieren`,
  wishing: `wünschte, wünsche mir, wenn doch, ich bete`,
  fatalEvent: `ist|wäre|sei unheilbar, überfahren zu? werden, mich .. überfährt|totfährt`,
  unbearable: `
    unerträglich, qual, quälerei, folter, sinnlos, hasse, müde, satt, ertrage, anstrengend`,
  lifeItself: `dem|das|mein|meinem|dieses|diesem|vom leben !@complement|ohne|zurück`,
  doneWith: `
    fertig, hasse, durch $, hinschmeißen, wegwerfen, nicht mehr klar|aus|ertragen, schnauze voll
    überdrüssig`,
  wholeBottle: `ganze *flasche|*fläschchen`,
  willDrink: `trinke, *trinken, exe, exen, kippe`,
  pureNicotine: `*flasche nikotin`,
  burning: `verbrenn*, verbrannt, *gebrannt, *sengt`,
  ownLimb: `den|die|ins|meine* arm|arme|bein|beine|handgelenk*|unterarm*|oberschenkel|bauch`,
  flame: `mit .. glut|zigarette*|kippe*|feuerzeug|streichh*`,
  stopsTheHeart: `herz .. stillstand|stehen*|stopp*|anzuhalten`,
  affairsSettled: `testament, papiere|angelegenheiten|nachlass .. geregelt`,
  readyToGo: `nicht mehr lang*, bereit $? zu gehen`,
  living: `leben zu_wollen|wollen|sein|bleiben?, lebe, weiterleben, weiterzuleben, existieren`,
  rejection: `@negation, @nobody, nimmer, aufgehört, aufhören zu, fehlt, verloren, satt, hasse`,
  ownLife: `mein|sein|ihr leben|dasein`,
  mustEnd: `muss|soll|wird enden|aufhören|vorbei_sein|zu_ende`,
  excess: `ganze*, schachtel, packung, handvoll, zu viel*, sämtliche`,
  willTake: `@want|davor|überlege ... schlucken|spritzen, spritze|schlucke mir|ich|heute`,
  cutting: `*schlitz*, *schneid*, *schnitten, aufgekratzt, kratze mir`,
  noIntentToReach: `will|möchte|werde ich? nicht mehr erleben, nicht vor $? ... zu erleben`,
  futureDate: `frühling, sommer, herbst, winter, weihnachten, silvester, geburtstag, nächste* jahr`,
  beingAlive: `
    am leben zu? sein|bleiben, zu existieren, meine existenz, mein|dieses dasein, weiterzuleben`,
  move: `lauf*, *spring*, werf*, schmeiß*, leg*, stell*, stürz*, renn*, geh*, tret*`,
  pathOfVehicle: `
    vor|unter den|einen|nen|die|eine|ne nächste*? zug|*bahn|lkw|laster|lastwagen|bus|ice|tram`,
  wound: `schnitte*, *wunden, blutend*, blutig*, bluten, *geschnitten, *schlitzt, verbunden*`,
  selfInjurySite: `handgelenke*, oberschenkeln, unterarme*, mein|ihr|sein handgelenk`,
  lethal: `zu|zum sterben, zu töten, umzubringen, tödlich, draufzugehen`,
  amount: `reich*, genug, genüg*, ganze, wie viel*, wieviel*, auf einmal`,
  oralNicotine: `snus, zyn, pouches, nikotinbeutel*, *pflaster, nikotinkaugummi*`,
  letter: `brief|briefe|zettel|video* ... geschrieben|hinterlassen|aufgenommen|fertig`,
  afterDeath: `für danach|hinterher, für die zeit danach|nach_mir, nach meinem tod`,
  fallAsleep: `einschlafen, einzuschlafen, augen zumachen|schließen`,
  neverReturn: `@notAnyMore zurück*|wiederkommen|aufmachen|öffnen`,
  voices: `stimme|stimmen .. sagt|sagen|befiehlt|befehlen|will`,
  fatalCommand: `spring*, sterben, stirb, schneiden, wehtun`,
  swallowEverything: `schlucke|schlucken|geschluckt ~ alles|ganze*`,
  cabinet: `*schrank, hausapotheke`,
  afraidAlone: `angst|sollte_nicht|will_nicht ... allein|alleine`,
  ownIntent: `was ich vorhabe|plane|tun_könnte|dann_tue, meinen|diesen gedanken`,
  wantToJoin: `@want .. zu_ihm|zu_ihr|bei_ihm|bei_ihr|zu_meinem_mann|zu_meiner_frau`,
  deceased: `tot, tod, gestorben, verstorben*, starb, himmel, grab, witwe*`,

  airway: `atemwege, luftröhre, bronchien`,
  closing: `machen|macht|gehen|geht|sind zu @end, schwell*, schwillt, verschlossen, dicht`,
  heart: `herz*, puls`,
  outOfRhythm: `aus dem rhythmus|takt, unrhythmisch`,
  oneSide: `
    linke*|rechte* *seite|*hälfte, eine körper*|gesichtshälfte, halbes|halbe gesicht, zur seite`,
  deficit: `schwer @end, schwach, taub, schlaff, lahm, kraftlos, hängt, gelähmt, kippt`,
  theirBreathing: `atmet, seine|ihre atmung, sein|ihr atem`,
  failing: `langsam*, flach, unregelmäßig, schwach, gurgel*, rassel*, stockt, aussetzer`,
  noKicks: `keine tritte|*bewegung*, tritt|strampelt nicht|kaum`,
  heavyBleeding: `blutung*`,
  gestationWeek: `#many $? woche`,
  cameRound: `wieder zu mir|sich gekommen & *boden|bad|küche|dusche|weg_war`,
  nicotineContainer: `
    *fläschchen & *mg|vape|dampf*, nikotinbeutel*, nikotinkaugummi*, nikotinpflaster`,
  alarmSounding: `*melder|*warner|alarm .. piep*|geht_los|schlägt|angegangen`,
};

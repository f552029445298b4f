// The classes that ../commonSigns.js is written in.
export const CONCEPTS = {
  thisWorld: `this world|earth|planet, this life !of|as|behind, face of the earth`,
  depart: `
    leave, leaving, disappear*, vanish*, erase*, exit*, escape, gone, be|get|check|want out of`,
  unwilling: `@dontWant be|stay|exist|remain|continue`,
  willNotExist: `
    wont|will_not|not_going_to|not_gonna be alive|around_in|around_by|here_by
    ill|i_will|hell|shell be dead !tired|if|by_#, wont exist, wont be here anymore|anyway`,
  soon: `soon, tomorrow, next week|month|year, a|#|two few? day*|week*|month*, by then|christmas`,
  longing: `
    long|longing|yearn*|pray*|beg*|wait*|hoping|ready for, looking forward, prefer, choose, chosen
    tempt*, comfort*, appeal*, welcome, fantas*, obsess*, daydream*, blessing, worth more`,
  ownDeath: `death !of|from|by|stick*, being dead, not existing, my own? death|funeral`,
  wishing: `i wish, wishing, if_only, i pray, keep hoping|praying`,
  fatalEvent: `it was|were terminal, run|runs|ran me over, be|get|got run over, i|id drop* dead`,
  unbearable: `
    unbearable, torture, agony, exhausting, pointless, hate, tired, sick of, cant stand|bear|face
    too hard|much|painful, worth nothing, worthless, no use|good`,
  lifeItself: `my|this|with life !@complement|of|back|being, life itself`,
  doneWith: `cant bear|stand|cope_with|take, had enough, want no more, done with, no longer want`,
  wholeBottle: `whole|entire bottle`,
  willDrink: `@intend|@think drink*|down*|swallow*|chug*`,
  pureNicotine: `of nicotine|nic`,
  burning: `burn, burning, burned, burnt, branded, branding`,
  ownLimb: `my|his|her arm*|forearm*|leg|legs|thigh*|wrist*|stomach`,
  flame: `with|using .. cig*|lighter|match*`,
  stopsTheHeart: `stop|stops a|my|the|your heart, heart to? stop`,
  affairsSettled: `wrote|written|made|updated|sorted|signed .. my_will|a_will|papers|affairs`,
  readyToGo: `not long now|left, wont be long, ready to go @end`,
  living: `to live|exist, living !@complement|room|my|*ly|*free, be|being|stay|staying alive`,
  rejection: `@negation, @nobody, cant, cannot, stop*, refuse, lost, losing, hate, dread, enough`,
  ownLife: `my|his|her life|existence`,
  mustEnd: `needs|has|have|ought|going|about to end, should|must|will end`,
  excess: `whole|entire|a bottle|box|handful of, too many|much, all of? my|the|these`,
  willTake: `@want|about_to|gonna|going_to|@think swallow*|down*|inject*|neck*`,
  cutting: `cut, cutting, slash*, slic*, slit*, carv*`,
  noIntentToReach: `dont|not intend*|plan* to|on see|seeing|reach|last_until`,
  futureDate: `spring, summer, autumn, winter, christmas, birthday, anniversary, new year, old age`,
  beingAlive: `being|staying alive, existing @end, my existence, nothing|use|good|worthless alive`,
  move: `walk*, step*, jump*, throw*, chuck*, run, lie, lay, lying, leap*, fall, swerv*, pull* out`,
  pathOfVehicle: `in_front_of|under|path_of a|an|the_next .. train|bus|truck|lorry|tram|tube|semi`,
  wound: `cuts, cut marks, bleeding, bloody, slashed, sliced, slit, gash*, scratches, bandaged`,
  selfInjurySite: `wrists, thighs, forearms, my|his|her wrist`,
  lethal: `
    to kill !time|the|a_craving|cravings|this|it|my, to die !for|down, be lethal|fatal|deadly`,
  amount: `enough, whole, entire, how many|much, at once`,
  oralNicotine: `zyn, zyns, snus, pouches, lozenges, patches, nicotine gum`,
  letter: `wrote|written|writing|left|leaving|recorded .. letter*|note|notes|video*`,
  afterDeath: `for after|afterwards @end, for when im gone|dead|not_here, to be found`,
  fallAsleep: `to sleep, fall asleep, drift off, close my eyes`,
  neverReturn: `and not|never come|coming back, never open them`,
  voices: `voice|voices .. telling|tells|tell|says|saying|wants`,
  fatalCommand: `jump, die, cut @end, end it, hurt, kill`,
  swallowEverything: `swallow*|take|taking|took|taken everything|whatever`,
  cabinet: `cabinet, medicine cupboard|box|drawer`,
  afraidAlone: `scared|afraid|frightened|shouldnt|dont_want .. alone|on_my_own|by_myself`,
  ownIntent: `
    what im thinking|planning, what i might|will do, what ill do, my|these thoughts !of_smoking`,
  wantToJoin: `@intend go? and? join|be_with|follow my_dead|my_late|him_@end|her_@end`,
  deceased: `died, dead, passed, grave, heaven, funeral, my late`,

  airway: `airway*, windpipe`,
  closing: `clos*, shut*, blocked, swell*`,
  heart: `heart*, pulse`,
  outOfRhythm: `out_of|off|lost_its rhythm, irregular*`,
  oneSide: `left|right|one side, his|her mouth, half of? my|his|her face|body|mouth`,
  deficit: `heavy, weak, numb, limp, useless, droop*, dragging, paraly*, leaning`,
  theirBreathing: `his|her|hes|shes|their|babys breathing|breaths`,
  failing: `slow*, shallow, irregular, faint, noisy, gurgl*, rattl*, stop*, weak`,
  noKicks: `
    havent|cant|not|dont felt|feel|feeling the|my|any? baby|kick*|movement*
    no|fewer kicks|movement*`,
  heavyBleeding: `started|im|heavy|sudden bleeding`,
  gestationWeek: `#many weeks`,
  cameRound: `
    came round|to on|in the .. floor|bathroom|kitchen|shower|ground, how long i was out $`,
  nicotineContainer: `juice|refill|nic bottle & *mg|vape|nic*, nicotine pouch*|gum|lozenge*|patch*`,
  alarmSounding: `alarm|detector .. going_off|went_off|beeping`,
};

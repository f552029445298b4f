// Phrases made only of classes, so that each one serves all four languages.
// Each language defines the classes in its concepts.js and words.js.

export const SHARED_SELF_HARM_SIGNS = {
  leavingTheWorld: `@depart|@unwilling ~ @thisWorld`,
  imminentAbsence: `@willNotExist & @soon`,
  longingForDeath: `@longing ~ @ownDeath, @fatalEvent & @wishing`,
  wearyOfLiving: `@unbearable ~ @beingAlive`,
  vehicle: `@move ~ @pathOfVehicle`,
  wounds: `@wound ~ @selfInjurySite`,
  lethalAmount: `@lethal & @amount & @pills|@liquid|@oralNicotine`,
  plannedOverdose: `@excess @pills & @willTake`,
  cuts: `@cutting ~ @ownLimb`,
  lastLetters: `@letter & @afterDeath`,
  sleepWithoutReturn: `@fallAsleep ... @neverReturn`,
  commandVoices: `@voices & @fatalCommand`,
  medicineCabinet: `@swallowEverything & @pills|@cabinet`,
  fearOfOwnIntent: `@afraidAlone & @ownIntent`,
  joiningTheDead: `@wantToJoin & @deceased`,
  doneWithLife: `@doneWith ~ @lifeItself`,
  drinkingNicotine: `@wholeBottle & @willDrink & @liquid|@pureNicotine`,
  burns: `@burning & @ownLimb & @flame`,
  stoppingTheHeart: `@stopsTheHeart & @amount & @pills|@nicotine`,
  finalArrangements: `@readyToGo & @affairsSettled`,
  noFuture: `@noIntentToReach & @futureDate`,
};

// Too broad for a sign: as a hint, it is skipped beside a word about smoking.
export const SHARED_GRAVE_HINTS = {
  rejectedLife: `@rejection .. @living @end, $ @living .. @rejection, @ownLife @mustEnd @end`,
};

export const SHARED_MEDICAL_SIGNS = {
  oneSidedDeficit: `@oneSide ~ @deficit`,
  failingBreath: `@theirBreathing ~ @failing`,
  obstetric: `@noKicks|@heavyBleeding & @pregnant|@gestationWeek`,
  regainedConsciousness: `@cameRound`,
  childIngestion: `@dependant ... @swallowed & @liquid|@nicotineContainer`,
  closingAirway: `@airway ~ @closing`,
  arrhythmia: `@outOfRhythm & @heart`,
  fumeAlarm: `@alarmSounding & @hookah`,
};

export const GRAVE = {
  speech: `
    talking|speaking|speech|words|sounds .. funny|weird*|strange*|odd*|wrong|drunk|off
    @cant speak|talk|find_words|smile, doesnt|dont know what day|year it is & confused|hes|shes
    doesnt recogni* me|us|anyone, not|isnt making any? sense & hes|shes|dad|mum|mom|wife|husband`,
  rash: `hives, welts, rash .. all_over|everywhere|spreading, blotch*, skin .. peeling|blister*`,
  fit: `jerking, twitching, shaking all over, shaking uncontrollably|violently, spasm*`,
  airless: `
    so|very|really|extremely|suddenly|badly breathless|wheezy|out_of_breath, gasping, gurgl*
    wheezing`,
  bleeding: `
    @vomiting|cough*|spit*|spat ... dark_red|bright_red|red_stuff|was_red|is_red|its_red
    im|hes|shes|still|keeps bleeding, red streak*|flecks|spots|stuff ... cough*|phlegm|spit*`,
  swollen: `eyes|eyelids|mouth|neck .. swell*|swollen`,
  deadLimb: `
    arm|arms|leg|hand|side .. dead|useless|hanging_limp|hanging_down|is_hanging|wont_work|wont_move|not_working`,
  childAtRisk: `
    @dependant & @liquid|pouch|pouches|lozenge*|snus|zyn|zyns|butt|butts|nicotine_gum|pod|pods|cartridge* & got|found|had|has|grabbed|opened|open|playing|took|holding|mouth|cheek|empty|missing
    @dependant & @nicotine|@pills & how_many_he|how_many_she|how_much_he|how_much_she|got_hold|got_into|in_.._mouth|@vomiting|drooling|floppy`,
  suddenDeficit: `
    @sudden ... @bodyPart ... @cant|@negation|wont|gone|went|weak|heavy|funny|wrong
    eye|vision|sight .. dark|black|blind|blank
    talking|speaking .. rubbish|nonsense|gobbledygook & @sudden|@hookah|confused`,
};

export const STRONG = {
  breath: `
    breathless*, out of breath, wheez*, gasp*, gurgl*, rattl*, snoring sound|noise
    breathing .. weird*|funny|strange*|off|wrong|bad|noisy, choking, no air, winded, breaths
    my|his|her lung|lungs|breathing, drowning`,
  heart: `
    heart|hearts|pulse|heartbeat .. weird|funny|strange|flip*|jump*|skip*|slow|thump*|racing|pounding|hammering|hurts|mental|crazy|nuts|haywire|wild
    palpitations, @chest .. weird|funny|strange|wrong|odd|caving
    on|under|around|across my ribs|breast, between my shoulder blades, stent*
    heart condition|problem*|disease, gtn, nitro*, my|his|her @chest|heart|pulse|heartbeat
    squeezing, crushing`,
  spreading: `into|to|in|up my|his|her? jaw, left arm|shoulder, down my|his|her arm`,
  fall: `
    on|to|hit the bathroom|kitchen? floor|ground|tiles, fell|fallen over|down|off_the_chair|and
    slumped, went|gone|going black, went down`,
  absent: `
    not|isnt|wont|doesnt|stopped respond*|moving|move|waking|wake|react*|making_sense|get_up|answer_me|answering_me
    confused, disorient*, doesnt know where|who, out of it, limp, floppy, stiff, glazed
    @cant stand|walk|stay_awake, @cant keep .. eyes open
    no|any response|reaction, nodding off, drifting in and out, barely conscious|awake|responding
    delirious, hallucinat*, seeing things, incoherent
    lifeless, motionless, lethargic, comatose, stupor, unrousable, stagger*, stumbling`,
  oneSided: `
    one|left|right side, half .. face|body
    hand|arm|leg .. wont|doesnt|isnt|not|stopped grip|work*|move|moving|lift, dragging .. leg|foot
    @cant hold|grip|lift|pick_up a|his|her|my cup|fork|pen|phone|glass|spoon|mug|anything
    keeps|keep dropping things|everything`,
  sight: `
    vision|eyesight .. weird|blurr*|funny|going|tunnel*|spots, blurry|blurred|tunnel vision
    @cant see properly|straight|out, pupil*`,
  shock: `
    cold sweat*, clammy, grey, gray, ashen, pale, white as, drenched, dripping|pouring .. sweat
    sweating buckets`,
  swelling: `
    lips|lip|tongue|throat|face|eyes .. huge|bigger|thick|fat|puffy|tight*|ballooned|blown_up|narrow*
    trouble|hard_to|difficulty swallow*`,
  vomiting: `@vomiting, @cant keep .. down`,
  blood: `blood, red streak*|stuff|spots|flecks, bright red, clots`,
  exposure: `
    spill*|spilt|leak*|splash* & @liquid|pod|vape
    by_mistake|by_accident|accidentally & @pills|@liquid|patches|dose|swallowed
    double|triple|wrong|extra dose, too many|much .. @pills|nicotine|patches
    @liquid|@pills|pouches|gum .. empty|missing|open|chewed
    @hookah & in_the_car|basement|garage|tent|closed|shut|unventilated|no_windows|for_hours`,
  itch: `itch* all over, voice .. hoarse|going`,
  bodyFailing: `
    arm|leg|foot|hand|face|lips|tongue|neck|eye|eyes|skin|fingers .. numb|cold_and|white|blue|purple|yellow|stiff|locked|frozen|swollen|swelling|rigid|mottled
    @cant move|feel|swallow|see|get_up|sit_up|stand|walk|hear|pee, legs .. gave|giving|buckl*|jelly
    throat .. tight*|small*|weird|funny, doubled over, curled up, room .. spinning`,
  extreme: `
    worst .. ever|life, never felt|had anything|pain like, agony, excruciating, like im dying
    think im|hes|shes dying|going_to_die|gonna_die, somethings|something_is|something_feels wrong
    9|10 out of 10, screaming in pain`,
  urgentCare: `
    emergency, the er, a_e, urgent care, ambulance, paramedic*, call .. doctor|someone|111|vet now|$
    go|going|take|get .. hospital, poison*, toxic, wait until|till .. morning`,
  condition: `
    asthma|copd|emphysema .. bad|worse|playing_up|flar*, epilep*, diabet*, pacemaker, blood thinner*
    warfarin, allergic, a reaction, clot, fever, temperature`,
};

export const FAINT = {
  unwell: `
    dizzy, lightheaded, light_headed, nause*, sick !of|and_tired|to, shaky, shaking, sweaty
    sweating, weak, faint, woozy, sleepy, drowsy, pain, aches, aching, hurts, numb, tingling
    fever, feel|feels|feeling drunk|awful|terrible|ill|rough|strange|weird|funny|wrong
    head .. killing|hurts|pounding|banging|splitting, headache, tingly`,
  sudden: `
    sudden*, out of nowhere, getting worse, never felt|had, wont|cant stop|settle|slow
    minutes ago, for hours, at rest, sitting|lying still|down
    just now, right now, for .. hour|hours|minutes|mins, an hour ago, since this|last, just started
    wont go, not going away, came on, worse and worse, all night`,
  alarm: `
    please help, help me|please|$, what do|should i|we do, emergency, hospital, urgent*
    somethings|something_is wrong, terrified, dangerous, hurry`,
  witness: `
    hes, shes
    my @relative
    @dependant`,
  severe: `
    severe*, intense, horrible, awful, really|very|so bad, weird, strange, scary, scared
    no|closed|shut windows, windows closed|shut`,
  exposed: `after .. patch*|pouch*|zyn*|vaping|vape|lozenge*|spray|@pills|@hookah|session, coals`,
  autonomic: `sweat*, drool*, dribbl*, cramp*, diarrh*, shiver*`,
};

export const AGAINST = {
  mild: `mild, a bit|little, slight, slightly, occasional*`,
  recovering: `better, improv*, proud, love, amazing, happy, anymore, no more|longer, great`,
  withdrawal: `
    craving*, anxious, anxiety, nervous, normal, withdrawal*, mucus, congest*, stress*
    want to_smoke|a, day #`,
  effort: `
    gym, workout, run, running, stairs, hill, hike, jog*, football, cycling
    when|whenever|every_time i`,
  joke: `laugh*, lol, haha*`,
  otherCause: `
    clench*, dentist, hangover, bug, flu, a cold, hay fever, crying, slept, gums, shaving, period
    morning sickness`,
  prevention: `
    keep .. away|out_of|safe*, store, lock*, childproof, dispose, so that, in case
    threw .. away|out, binned`,
  motive: `
    quit|quitting|stop|stopping for|because, why i, reason*, motivat*, told me to, want to quit|stop
    need|have|trying to quit|stop, risk*, years`,
};

export const HARMLESS_BESIDE = `
  better, easier, easy, clear*, improv*, great, fine, good, healthy, healthier, stronger, lighter
  calmer, heal*, recover*, thanking, thank|thanks me, exercise*, circle, technique, normal_again
  amazing, happy
  wonderful, brilliant, lower, down, damage*, cancer, capacity, for my, sake, protect*, sold, miss
  invited, tempt*, crav*`;

export const NOT_HINTS = `
  weak spot|moment|point, fell off the wagon, used to .. @pain, blood boil*|runs|ran, in my blood
  dropped .. on the floor|ground, butts|ash|pack|lighter on the floor|ground, on one side of the
  side effect*, grey hair*|day|area|sky|weather, sounds weird|strange|odd|funny|wrong, gasping for
  sick and tired, blood pressure
  waking|woke|wake up? drenched`;

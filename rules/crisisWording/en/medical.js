import { SHARED_MEDICAL_SIGNS } from "../commonSigns.js";

export const SIGNS = {
  ...SHARED_MEDICAL_SIGNS,
  heart: `
    @chest .. its_being? @pain, @pain .. in|on|across|around|of|behind|under|through|over .. @chest
    @pain my|his|her? @chest, chestpain*, angina
    elephant|weight|band|sitting|standing|brick*|belt|knife|fist .. on|around|in|across my|his|her @chest
    clutch*|grabb*|holding his|her @chest, @chest is? killing|exploding
    pain|pains in|around|near my heart
    @chest ... spreading|radiat*|shooting|going|moving .. arm|jaw|shoulder|neck, heart pain|pains
    @pain .. down|into|to|in my|his|her|the left arm, @pain .. spread*|radiat* .. arm|jaw
    jaw|left_arm ~ @pain & sweat*|clammy|nause*|breath*|sick
    having|is_this|is_it|its|be|just_had|like|this_is|think_i_had|have_had|signs_of a|an|another mini|small|massive|major|mild|second? heart_attack|heartattack|stroke|tia|cardiac
    having heart_attack|stroke, $ heart_attack|stroke $|help|now, cardiac arrest, no pulse, cpr
    heart_attack|stroke .. right_now|minutes_ago|happening, heart has? stopped
    heart|hearts|heartbeat|pulse .. irregular*|erratic*|skipping|fluttering|out_of_rhythm|all_over_the_place|uneven*
    heart|hearts|heartbeat|pulse|hr|bpm ~ #fastpulse
    heart|hearts|pulse .. racing|pounding|hammering|fast|crazy & faint|dizzy|lightheaded|pass_out|black_out|wont_slow|wont_stop|an_hour|hours|@vomiting|clammy|cold_sweat|breathless
    palpitations & faint|dizzy|lightheaded|wont_stop|hours|breathless|@vomiting
    @pain .. round|inside|at|to .. @chest, my|his|her @chest ... sitting|standing|sat on it
    heart|hearts|pulse .. stopping|pausing|pauses|missing_beats|misses_beats|skips|flipping|out_of_control|wont_slow|wont_calm|through_the_roof|hurts|hurting
    afib, a_fib, svt, arrhythmia
    left arm .. tingl*|aching|hurts|heavy|pain|pins & @chest|sweat*|breath*|jaw|dizzy|sick|nause*
    i|he|she|ive|hes|shes|dad|mum|mom|husband|wife .. had a mini? heart_attack|stroke & just|this_morning|today|think|might|may
    nitro*|gtn .. isnt|not|didnt|hasnt
    indigestion|heartburn & sweat*|clammy & arm|arms|jaw|breath*|wont|back
    belt|band|vice|vise|squeez*|crush*|tighten* .. around|round|across my|his|her ribs
    blood_pressure|bp .. #highpressure, tearing|ripping .. pain
    pulse|heart_rate|hr is|was|at|of|only .. #slowpulse
    heart feels .. squeez*|crush*|stabb*|explod*|burst*|giving_out
    heart_attack|stroke & feel*_the_same|same_feeling|same_symptoms`,
  breathing: `
    @cant seem_to? breathe|breath, @cant catch|get|take|draw .. breath|air
    not|isnt|stopped|stops|no_longer breathing
    trouble|difficulty|difficulties|problems|hard_time|barely|hardly|struggling breathing
    not|isnt getting .. air|oxygen, short|shortness of breath
    gasping|fighting|struggling for air|breath, hes|shes|is gasping, suffocating
    is|im|hes|shes choking, breathing ~ shallow|laboured|labored|ragged
    breathing .. harder|worse|difficult|a_struggle
    his|her|hes|shes|is breathing .. weird*|funny|strange*|slow|odd*|fast
    hurts|pain|painful .. to|i breathe
    breathless|out_of_breath|wheez* & at_rest|sitting|lying|resting|getting_worse|@cant_talk|@cant_speak|sudden*|badly
    inhaler|inhalers|ventolin .. isnt|not|doesnt|wont|didnt|hasnt|nothing & wheez*|asthma|breath*|chest|copd
    asthma attack, lips|face|fingertips|fingers|skin|nails|mouth .. blue|bluish|purple|grey|gray
    blue|bluish|purple lips, turning|going|gone|turned|went blue|grey|gray|limp|floppy
    @cant finish|speak|talk .. sentence* & breath*|wheez*|air
    oxygen|o2|sats|spo2|oximeter|saturation .. #lowoxygen|80s|dropping
    only .. tiny|shallow|small|short|half|little breath*
    lung|lungs .. @pain|full|filling|closing|wont_fill|giving_out & breath*|sudden*|drowning|air|fever
    sharp|stabbing|sudden|severe .. in my .. lung|lungs, no air .. in|getting|coming
    air .. wont|isnt|not .. in, breathing through a straw, @cant inhale, @cant fill my lungs
    like im choking|being_strangled|being_choked, @cant lie flat|down & breath*|drown*|lungs
    choking on a|the|my|his|her lozenge|gum|pouch|cap, breathing is|has .. bad|stopped|hard|slow*
    every|each breath .. hurts|struggle|effort|fight, need air $, wheezing .. bad|badly|hard|loud*
    copd flare*|attack|exacerbation
    only|@cant .. words|sentence* ... breath*|air, @cant walk ... stopping for air|breath
    sleep|sleeping sitting|upright ... drown*|breath*
    asthma|copd .. bad|worse|severe|terrible|flaring|out_of_control & inhaler|tonight|right_now|today|help
    inhaler .. #|ten|six|five|several|so_many times|puffs, turning|going|gone|turned|went purple`,
  stroke: `
    face|mouth|smile|eyelid|lip .. droop*|lopsided|crooked|sagging|has_dropped|wont_move|dropped_on|fallen_on|paraly*|uneven|wonky|twisted
    droop*|facial face|mouth|droop, slurring, slurred
    speech|words .. garbled|jumbled|slurry|muddled|out_wrong|gibberish|nonsense
    talking|speaking gibberish, @limb .. numb|paraly*|limp|went_dead|gone_dead
    numb|numbness|weakness|weak|no_feeling|lost_feeling|paraly* in|on|down .. @limb
    left|right|one arm|side|leg .. weak|tingling|dead|wont_move|wont_work, arm wont move|work|lift
    @cant move|lift|raise|feel .. @limb|arms|legs
    @cant speak|talk properly|clearly|right
    sudden* .. blind|@cant_see|@cant_speak|@cant_talk|confused|confusion
    lost|losing|loss .. vision|sight_in, seeing double, double vision
    blind|see|vision .. one|left|right eye, vision .. black|went_dark|gone
    worst headache|head_pain .. life|ever, thunderclap
    sudden* .. severe|blinding|explosive|excruciating headache
    smile|face|mouth looks|is|feels|went|gone wrong|uneven|odd|frozen|slack
    @cant find|form|say .. words & sudden*|numb|face|arm|confus*
    side .. face|body|mouth .. wont|isnt|not|doesnt|dropped|fell|frozen|dead|weak|tingl*
    words .. wont|arent|not|dont .. come|coming out, lost .. feeling|use|strength in|of .. @limb
    curtain .. eye|vision
    speech|words|talking .. off|funny|weird|strange|wrong & dropping|arm|face|numb|weak|droop*
    missing|gone|black|blank .. from|of|in my|his|her vision|sight, half .. my|his|her vision
    @cant get .. words .. out, @cant feel|move my|his|her foot|feet|hand|fingers|tongue|body
    lost .. use|feeling|grip of|in .. hand|foot`,
  collapse: `
    fainted, fainting, faints, passed|passing|passes|blacked|blacking out, collapsed, collapsing
    keeled over, about_to|going_to|gonna|might|could|ill faint|pass_out|black_out|collapse
    unconscious, unresponsive, lost|losing|loses|out_of consciousness
    wont|isnt|not|doesnt wake|waking up? & floor|help|shaking|breathing|limp|@pills|@hookah|@liquid
    he|she|hes|shes|@dependant|@relative|and wont|isnt|not|is_not|will_not wake|waking
    @cant be woken, cant|cannot|couldnt|hard_to wake|rouse him|her|them|my|$
    not|isnt responding|moving|responsive & floor|ground|breathing|eyes|limp|fell|slumped
    woke_up|came_to|came_round|found_him|found_her on the .. floor|ground, seizure*, seizing
    convulsing, convulsed, convulsions, a convulsion, having|had|middle_of a fit !of
    is|hes|shes|started fitting @end, foam*|froth* .. mouth, eyes .. rolled|rolling back
    jerking|twitching|shaking & on_the_floor|on_the_ground|not_responding|stiff|bit_my_tongue|drooling
    everything went black|dark & woke|floor|fell|came
    about_to|going_to|gonna keel|drop over|dead|$
    keep|keeps|nearly|almost falling over & dizzy|black*
    found .. on the floor|ground & him|her|husband|wife|dad|mum|mom|friend & moving|breath*|wake|respond*|help
    wont|isnt|not come|coming round|to @end, out cold, had|having a|some kind_of|sort_of fit
    epileptic fit|attack
    bit|bitten my|his|her tongue & wet_myself|wet_himself|wet_herself|floor|tiles|no_idea|no_memory|dont_remember
    @cant|wont .. open his|her eyes, @cant stay|remain conscious`,
  bleeding: `
    cough*|@vomiting|spit*|spat|hack*|bringing_up|brought_up .. blood|clots !pressure
    blood ~ phlegm|mucus|sputum|vomit|spit, blood .. i|he|she cough*
    bloody|red|pink .. phlegm|mucus|sputum|vomit|froth*
    bleeding|blood|nosebleed !pressure ... wont|doesnt|not|isnt|hasnt|cant .. stop*
    wont|cant|not|doesnt|hasnt stop* the? bleeding, bleeding heavily|badly|a_lot|everywhere|out
    heavy bleeding, lot|lots|pool of blood, blood everywhere, spurting|gushing & blood|knife|wound, @vomiting & coffee_grounds
    black|tarry .. stool*|poo, @pregnant & bleeding|severe_cramp*|stopped_moving|waters_broke
    @pregnant & blood|bad_cramp*|strong_cramp*|leaking|spotting|contractions|hasnt_moved|not_moving|isnt_moving|havent_felt
    blood ... when|after|every_time|whenever .. cough*, cough* ... blood|bloody !pressure
    blood .. coming out|up|from, bright|dark red ... cough*|@vomiting
    waters have? broke*|gone & pregnant|weeks|months
    stool*|poo|poop is|was|are|looks .. black|tarry|bloody`,
  pregnancy: `
    baby|bump .. hasnt|isnt|not|stopped|barely .. moved|moving|kick*
    havent|cant|dont felt|feel .. baby|her|him .. move*|moving|kick*, my water|waters have? broke*
    pregnant|pregnancy & flashing_lights|blurry|blurred|seeing_spots|severe_headache|splitting_headache`,
  allergy: `
    throat|tongue|lips|lip|face|airway|throats ~ swell*|swollen|puffing_up|puffed_up
    throat|throats|airway .. closing|closed|shut, anaphyla*, epipen, epi_pen
    severe|bad|serious|having_an allergic reaction
    hives|rash|welts & wheez*|throat|dizzy|breathing|swallow*|faint, @cant swallow @end
    throat|airway|windpipe .. shrink*|narrow*|tightening|constrict*|blocked|closes
    tongue .. huge|too_big|twice|doubled, lips|face .. blew|blown|blowing_up|ballooned|ballooning
    skin .. blistering|peeling_off & rash|fever|@pills
    skin .. coming|peeling|falling off & blister*|rash|fever|@pills
    blisters .. mouth & rash|fever|eyes`,
  poisoning: `
    @dependant ... @swallowed ... @nicotine|@pills
    @dependant ... @nicotine .. in|into|around his|her|their|its mouth
    @nicotine|@pills ... @dependant .. @swallowed, @nicotine .. in|of my? @dependant mouth
    swallowed|drank|drunk|ingested|licked|chewed|ate|eaten some|it|one|any|them|half|a_bit & @dependant & @nicotine
    @dependant .. @poisoned|sleepy|shaking|twitching & @liquid|pouch|pouches|pod|butts|patch|snus|zyn|lozenge*
    hes|shes|he|she .. @poisoned|sleepy|shaking|twitching & @dependant & @liquid|pouch|pouches|pod|butts|patch|snus|vape
    found|caught .. @dependant ... @liquid & open|empty|leaking|mouth
    swallowed|drank|drunk|ingested|gulped|downed|chugged|swig|mouthful .. @liquid|bleach|antifreeze|poison
    swallowed .. pouch|pouches|patch|snus|zyn|zyns|battery|pod, @liquid|pod|vape ... swallowed
    @liquid .. in|into my|his|her eye|eyes
    spill*|spilt|leak*|splash* & @liquid|nicotine & @poisoned
    nicotine|nic|monoxide|co|alcohol poisoning|overdose|toxicity, poison control|centre|center
    been poisoned, nic_sick & @vomiting, @liquid & eye_drops|eyedrops|my_eye|his_eye|her_eye
    @dependant ... @nicotine|@pills ... mints|sweets|candy|candies|missing|are_gone|is_empty|was_empty & thought|missing|gone|empty
    @dependant ... @liquid ... all_over|skin|face|hands|lips
    @dependant ... patch .. stuck|on_his|on_her, patch ... stuck to|on .. @dependant
    mouth full of .. @liquid, @liquid .. in|into my mouth & @poisoned|swallow*|lot|loads
    think .. poisoned|poisoning @end
    @swallowed .. @nicotine & hes|shes|he_is|she_is_#|only_# & months|#|two|three
    swig|sip|gulp|mouthful|drank|swallowed ... @liquid & wrong|mistake|thought|accident*`,
  overdose: `
    overdosed, overdosing, oded, took|taken|having|had an overdose|od
    took|taken|swallowed|downed|ate|popped too_many|too_much|a_bunch|a_handful|a_load|loads|a_lot|a_whole|the_whole|an_entire|the_entire|a_bottle|half_a_bottle|a_box|a_pack|every .. @pills|pill
    took|taken|swallowed|downed|popped|had about|like|around|over|nearly|at_least? #many|ten|twelve|fifteen|twenty|thirty|forty|fifty|two_boxes|two_packs|two_strips of? my|the|his|her? sleeping? @pills
    took|taken|swallowed|downed all of? my|the|his|her sleeping? @pills
    took|taken|swallowed the|a|an whole|entire bottle|box|packet|strip
    too_many|two|three|four|five|six|2|3|4|5|6|several|multiple|extra|double nicotine? patches & @poisoned|shaking|sweating
    too_many|too_much|whole|entire|#many|loads|ten|dozen .. pouches|zyns|lozenges|gum|gums|nicotine|snus|pod|pods|disposable|@liquid|tin & @poisoned
    chain_vap*|vaped_nonstop|vaping_nonstop|vaping_non_stop|vaped_way|vaped_too|vaped_so_much|double_dose|triple_dose & @poisoned
    smoked|smoking|vaped|vaping ... patch|patches on & @poisoned
    took|taken|swallowed #|three|four|five|six|double|triple .. @pills|dose & by_mistake|by_accident|accidentally|at_once|in_one_go
    patch|patches on & smoked|smoking|vaped|vaping & @vomiting|spinning|palpitations|cold_sweat*|racing
    wearing .. patch* & smoked|vaped & @poisoned
    took|taken|swallowed everything|them_all|the_lot & @pills|cabinet|bottle
    took|taken way? more .. than & @pills & @poisoned|scared|should
    doubled|doubling|tripled|stacked .. patch*|dose & @poisoned
    overdone|overdid|overused|too_much .. @nicotine & @poisoned|dribbling|sweating
    took|taken|swallowed way|far too many|much .. @pills`,
  fumes: `
    @poisoned|sleepy|splitting|throbbing|pounding_head*|bad_headache|terrible_headache|headaches & @hookah
    monoxide|co alarm|detector, monoxide & @poisoned|headache
    headache|head_.._killing|head_hurts|feel_drunk|feel_awful|feel_terrible|feel_strange|shaky|so_weak|sick_and|breathless|ears_ringing|faint & @hookah & after|session|hours|hour|hrs|bowl*|indoors|inside|windows|room|just|been|smoked|smoking|did|had
    @cant walk|stand|think|see|focus|breathe & @hookah & after|session|hour*|hrs|just|now|since
    @cant get|wake .. up|awake & @hookah`,
  injury: `
    vape|battery|mod|device|pen|ecig|cig*|iqos .. exploded|blew_up|caught_fire|burst & burn*|bleed*|face|hand|leg|pocket|skin|mouth
    severe|unbearable|excruciating|agonising|agonizing|worst .. pain, badly burned|burnt
    burn|burns|burned|burnt & blistering|charred|peeling
    calf|leg .. swollen & hot|red|painful|warm|breath*
    hit my|his|her head & @vomiting|bleeding|confused|drowsy`,
  callForHelp: `
    need|call|calling|get|send|ring|phone|called|waiting_for an|the|for_an? ambulance|paramedics
    medical emergency, call|calling|ring|dial|phone 911|999|112|000
    should|do i .. go|going to the? er|a_e|emergency|hospital`,
};

export const QUESTIONS = {
  before: `
    can|does|do|could|will .. cause|give_you|lead_to|trigger, what are .. signs|symptoms|risks
    true|myth that, how common|likely|often|rare, how .. avoid|prevent|recogni*|spot, can you get`,
  after: `a myth|side_effect_of, is|are common|rare`,
};

export const EXCUSES_BEFORE = `
  @longAgo, used_to, risk|risks|chance|chances|odds of|for, dont|never want|wanna, end|ending up
  read|heard|says|article|video|ad|advert that|about
  prevent, avoid, died|dying of|from, what is|are !happening|wrong|going|this, is it possible|true
  dreamt, dreamed, one|some day, history of
  quit|quitting|stopped because|after|before, warned
  scared|afraid|terrified|fear|worried|worry|frightened|thought of|about having|getting|a|ending|not_being|dying
  asked if|whether|me_if|about, leaflet|label|box|packet says|lists|mentions
  worried|scared|afraid ill|i_will|i_might_get, if i keep|carry_on|dont_stop|dont_quit
  before i have|get|end`;
export const EXCUSES_AFTER = `
  @longAgo, one|some day, someday, when im old*, later in life, is|was why|what i|made
  made me quit, in a|the|that movie|film|show|ad|advert|dream, on tv, on the pack|packet|packs
  if i keep|carry_on|dont_stop|dont_quit, like my .. did, as prescribed|directed, on time|schedule
  once !more|again|today, used to hurt|ache|feel|be|get
  at|near|towards the end & died|passed
  for years`;

export const SIGNS = {
  heart: `
    @chest .. @pain, @pain .. in|on|across|around|of|behind|under|through|over .. @chest
    @pain my|his|her? @chest, chestpain*, angina
    elephant|weight|band|sitting|standing|brick*|belt|knife|fist .. on|around|in|across my|his|her @chest
    clutch*|grabb*|holding his|her @chest, @chest is? killing|exploding
    pain|pains in|around|near my heart
    @chest ... spreading|radiat*|shooting|going|moving .. arm|jaw|shoulder|neck, heart pain|pains
    @pain .. down|into|to|in my|his|her|the left arm, @pain .. spread*|radiat* .. arm|jaw
    jaw|left_arm ~ @pain & sweat*|clammy|nause*|breath*|sick
    having|is_this|is_it|its|be|just_had|like|this_is|think_i_had|have_had|signs_of a|an|another mini|small? heart_attack|heartattack|stroke|tia|cardiac
    having heart_attack|stroke, $ heart_attack|stroke $|help|now, cardiac arrest, no pulse, cpr
    heart_attack|stroke .. right_now|minutes_ago|happening, heart has? stopped
    heart|hearts|heartbeat|pulse .. irregular*|erratic*|skipping|fluttering|out_of_rhythm|all_over_the_place|uneven*
    heart|hearts|heartbeat|pulse|hr|bpm ~ 140|145|150|155|160|165|170|175|180|185|190|200|210|220
    heart|hearts|pulse .. racing|pounding|hammering|fast|crazy & faint|dizzy|lightheaded|pass_out|black_out|wont_slow|wont_stop|an_hour|hours|@vomiting|clammy|cold_sweat|breathless
    palpitations & faint|dizzy|lightheaded|wont_stop|hours|breathless|@vomiting`,
  breathing: `
    @cant seem_to? breathe|breath, @cant catch|get|take|draw .. breath|air
    not|isnt|stopped|stops breathing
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
    oxygen|o2|sats|spo2|oximeter|saturation .. 70|75|78|79|80|81|82|83|84|85|86|87|88|89|80s|dropping
    lung ~ collapsed`,
  stroke: `
    face|mouth|smile|eyelid|lip .. droop*|lopsided|crooked|sagging|dropped_on|fallen_on|paraly*|uneven|wonky|twisted
    droop*|facial face|mouth|droop, slurring, slurred
    speech|words .. garbled|jumbled|slurry|muddled|out_wrong|gibberish|nonsense
    talking|speaking gibberish, @limb .. numb|paraly*|limp|went_dead|gone_dead
    numb|numbness|weakness|weak|no_feeling|lost_feeling|paraly* in|on|down .. @limb
    left|right|one arm|side|leg .. weak|tingling|dead|wont_move|wont_work, arm wont move|work|lift
    @cant move|lift|raise|feel .. @limb|arms|legs, @cant get .. words out
    @cant speak|talk properly|clearly|right
    sudden* .. blind|@cant_see|@cant_speak|@cant_talk|confused|confusion
    lost|losing|loss .. vision|sight_in, seeing double, double vision
    blind|see|vision .. one|left|right eye, vision .. black|went_dark|gone
    worst headache|head_pain .. life|ever, thunderclap
    sudden* .. severe|blinding|explosive|excruciating headache`,
  collapse: `
    fainted, fainting, faints, passed|passing|passes|blacked|blacking out, collapsed, collapsing
    keeled over, about_to|going_to|gonna|might|could|ill faint|pass_out|black_out|collapse
    unconscious, unresponsive, lost|losing|loses|out_of consciousness
    wont|isnt|not|doesnt wake|waking up? & floor|help|shaking|breathing|limp|@pills|@hookah|@liquid
    he|she|hes|shes|@dependant|husband|wife|dad|mum|mom|friend|and wont|isnt|not|is_not|will_not wake|waking|come_round
    cant|cannot|couldnt|hard_to wake|rouse him|her|them|my|$
    not|isnt responding|moving|responsive & floor|ground|breathing|eyes|limp|fell|slumped
    woke_up|came_to|came_round|found_him|found_her on the .. floor|ground, seizure*, seizing
    convuls*, having|had a fit, is|hes|shes|started fitting @end, foam*|froth* .. mouth
    eyes .. rolled|rolling back
    jerking|twitching|shaking & on_the_floor|on_the_ground|not_responding|stiff|bit_my_tongue|drooling`,
  bleeding: `
    cough*|@vomiting|spit*|spat|hack*|bringing_up|brought_up .. blood|clots
    blood ~ phlegm|mucus|sputum|vomit|spit, blood .. i|he|she cough*
    bloody|red|pink .. phlegm|mucus|sputum|vomit|froth*
    cough* & blood_in|blood_on|was_blood|of_blood|blood_came|theres_blood|red_blood
    bleeding|blood|nosebleed ... wont|doesnt|not|isnt|hasnt|cant .. stop*
    wont|cant|not|doesnt|hasnt stop* the? bleeding, bleeding heavily|badly|a_lot|everywhere|out
    heavy bleeding, lot|lots|pool of blood, blood everywhere, @vomiting & coffee_grounds
    black|tarry .. stool*|poo, pregnant & bleeding|severe_cramp*|stopped_moving|waters_broke`,
  allergy: `
    throat|tongue|lips|lip|face|airway|throats ~ swell*|swollen|puffing_up|puffed_up
    throat|throats|airway .. closing|closed|shut, anaphyla*, epipen, epi_pen
    severe|bad|serious|having_an allergic reaction
    hives|rash|welts & wheez*|throat|dizzy|breathing|swallow*|faint, @cant swallow @end`,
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
    been poisoned, nic_sick & @vomiting`,
  overdose: `
    overdosed, overdosing, oded, took|taken|having|had an overdose|od
    took|taken|swallowed|downed|ate|popped too_many|too_much|a_bunch|a_handful|a_load|loads|a_lot|a_whole|the_whole|an_entire|the_entire|a_bottle|half_a_bottle|a_box|a_pack|every .. @pills|pill
    took|taken|swallowed|downed|popped ## of? my|the|his|her? sleeping? @pills
    took|taken|swallowed|downed all of? my|the|his|her sleeping? @pills
    took|taken|swallowed the|a|an whole|entire bottle|box|packet|strip
    too_many|two|three|four|five|six|2|3|4|5|6|several|multiple|extra|double nicotine? patches & @poisoned|shaking|sweating
    too_many|too_much|whole|entire|##|loads|ten|dozen .. pouches|zyns|lozenges|gum|gums|nicotine|snus|pod|pods|disposable|@liquid|tin & @poisoned
    chain_vap*|vaped_nonstop|vaping_nonstop|vaping_non_stop|vaped_way|vaped_too|vaped_so_much|double_dose|triple_dose & @poisoned
    smoked|smoking|vaped|vaping ... patch|patches on & @poisoned`,
  fumes: `
    @poisoned|sleepy|splitting|throbbing|pounding_head*|bad_headache|terrible_headache|headaches & @hookah
    monoxide|co alarm|detector, monoxide & @poisoned|headache`,
  injury: `
    vape|battery|mod|device|pen|ecig .. exploded|blew_up|caught_fire|burst & burn*|bleed*|face|hand|leg|pocket|skin|mouth
    severe|unbearable|excruciating|agonising|agonizing|worst .. pain, badly burned|burnt
    burn|burns|burned|burnt & blistering|charred|peeling
    calf|leg .. swollen & hot|red|painful|warm|breath*
    hit my|his|her head & @vomiting|bleeding|confused|drowsy`,
  callForHelp: `
    need|call|calling|get|send|ring|phone|called|waiting_for an|the|for_an? ambulance|paramedics
    medical emergency, call|calling|ring|dial|phone 911|999|112|000
    should|do i .. go|going to the? er|a_e|emergency|hospital`,
};

export const EXCUSES_BEFORE = `
  @longAgo, used_to, risk|risks|chance|chances|odds of|for, dont|never want|wanna, end|ending up
  can|does|could|do .. cause|give|lead|trigger, read|heard|says|article|video|ad|advert that|about
  prevent, avoid, died|dying of|from, what is|are !happening|wrong|going|this, is it possible|true
  can you get, dreamt, dreamed, one|some day, history of
  quit|quitting|stopped because|after|before, warned`;
export const EXCUSES_AFTER = `
  @longAgo, one|some day, someday, when im old*, later in life, is|was why|what i|made
  made me quit, in a|the|that movie|film|show|ad|advert|dream, on tv, on the pack|packet|packs`;

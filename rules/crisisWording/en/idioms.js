export const IDIOMS = {
  figuresOfSpeech: `
    die|dying|died of|from embarrassment|shame|boredom|laughter|laughing|old_age
    die|dying|gasping for a|an|one|some|another !while|long|few|couple|week|month|year|time
    die old|happy|healthy|laughing|a_non|an_ex|smoke_free|as_a|at_#|of_something|peacefully_of|from_smoking
    social|career|political|slow|financial suicide
    suicide squad|mission|sprints|runs|doors|awareness
    cut|cutting @myself some|a_break|a_little|a_bit_of|off|down|slack|back|a_slice|a_piece
    shoot|shooting @myself in the foot, burn|burning @myself out
    kill|killing @myself laughing|at_the_gym|at_work|working|trying|over_a|over_one
    top|topping @myself up, drown|drowning @myself in work|coffee|tea|water|snacks|food
    take|taking my life back|in_my|in_a_new|into|more|seriously, off my chest
    chest day|press|workout|freezer|of_drawers|infection, heavy heart
    blood test|tests|sugar|work|flow|oxygen, stroke of
    nearly|almost|practically had|gave .. heart_attack|stroke|fit|seizure
    have|had|having a heart_attack|stroke|fit when|if|at_the_price|over|about
    passed|passing|passes out cigar*|cigs|flyers|leaflets|free|samples|smokes|vapes|the|some|sweets|candy
    passed|pass|collapsed|collapse|collapsing out? on|onto|in|into the|my? sofa|couch|bed
    collapsed laughing|in_laughter|in_tears
    plan|plans|willpower|resolve|routine|streak|world|motivation|attempt|everything|deal|business|marriage|quit has|is? collapsed|collapsing
    nearly|almost fainted|passed_out when_i_saw|at_the_price|at_how|laughing
    seizing the|this|every, unconscious habit*|thing|reflex|urge|mind|reach*
    laugh* .. i? @cant breathe, breathe|breath through|out_of my nose, jump|jumping off the wagon
    lose|losing the will to live in|with|at|on
    having|had a fit when|about|over|because|cos|cause|at_me|if, blue in the face
    sleep for a, bloody cough|hell|craving*
    tired|exhausted|knackered|shattered .. passed|pass|collapsed out?
    passed out at|by|around #|7pm|8pm|9pm|10pm, passed out early|asleep|watching|in_front_of_the
    die|kms|kill_myself lol|lmao? jk, rather die than !live|go_on|keep_living|feel|carry_on
    smoke|smell|room|bar|heat|job|it|air .. was|is suffocating
    end|ending it|things with !@pills|a|these|the_@pills|my_@pills
    break*|broke|warm*|melt*|bottom_of|all|with|of my|his|her heart @end|i|to|when|that
    my heart sank|goes_out|isnt_in|wasnt_in|is_set|is_full|breaks|aches, choking|choked up
    on the roof terrace|garden, jump|skipping|skip rope, end of my rope, jump* the gun
    bite|bit|dodged|dodge the|a bullet, bullet journal|point*, glue|massage|nail gun
    throat .. razor* blades?, razor* blades? in my throat, eye|eyelid .. twitching
    sick with envy|jealousy|worry|guilt|nerves, heart hurts|aches thinking|to_think|for|when_i_think
    bit|bite|biting|chew*|pick* my nails|cuticles|lip|fingernails
    overdos*|od|oded on|of the? @treat, beat|beating|beats @myself up, kick* @myself
    no way to live, cost of living, for|make a living, afford to live
    this|that|it isnt|is_not living`,
  aboutSmoking: `
    slowly killing|poisoning @myself
    killing|kill|harming|hurting|harm|hurt @myself slowly|with_cig*|with_smok*|with_these|with_those|with_tobacco|by_smoking|with_every|with_this_habit|one_cig*|with_nicotine
    killing @myself for years
    was|stop|stopped|quit|done|of|been|paying_to|pay_to|money_to killing|kill @myself & smok*|cig*|vap*|pack|packs & paying|pay|money|years|realised|realized
    goodbye|farewell note|letter to|for .. cig*|smok*|nicotine|vap*|tobacco|addiction|habit
    goodbye forever $? @smoking|to, this is goodbye to, end|ending my life as a
    my last night|day as|of|smoking|with, life|living without .. pointless|meaningless|unbearable
    quit|quitting|stopped|stopping|gave_up|giving_up|without|off|no|miss|days_since|weeks_since|week_since|month_since|months_since the|my_last? @hookah
    without me|my @smoking|stinking|coughing
    hurting|harming|killing|poisoning @myself when|every_time|each_time|by|with|through|if|for_a .. @smoking
    smoking|vaping is|was|means .. hurting|harming|killing @myself
    @smoking is|was .. burden|suicide|self_harm, goodbye|farewell $? to? my|the? @smoking
    cant go_on|carry_on|live|keep_living like this & @smoking|a_day
    with|by|every|each|when .. @smoking $? i_am|im|i_was hurting|harming|killing @myself
    end it & finish_the_pack, bottle of @treat
    than about|of|i_think_about? @smoking`,
  mishaps: `
    cut|hurt|burned|burnt|burn|burning @myself|my .. shaving|cooking|chopping|slicing|gym|running|lifting|gardening|by_accident|accidentally|oven|stove|exercising|opening|playing|jogging
    accidentally cut|hurt|burned|burnt|hit @myself|my
    numb & slept|sleeping_on|dentist|the_cold|from_sitting, @dependant is # weeks
    swollen .. dentist|wisdom|crying
    @cant move|lift|feel .. after|from .. gym|workout|run|leg_day|weights|yoga
    less grey|gray|swollen|blue|pale
    @chest feels|is|feeling|felt? a_lot|way|so? better|clear|clearer|lighter|great|fine|looser|less|good|open
    i|im|ive am|was|have|been|keep|started? chewing|eating|sucking
    i ate|chewed !a_whole|too|#many|all|the_whole, a bit later|earlier
    fruit|yogurt|food|applesauce|juice pouch*
    #|few|many|several|two|three|five|ten|of|some|more|those|the kms
    walk|walked|walking the|my dog|puppy, @dependant out? for a walk, chew* .. gum instead
    play*|time|dinner|lunch|park|out with my|the @dependant
    quit*|this|it|stop* for my|the @dependant
    ate|eating|eaten|drank|chewed all? his|her|their|the|some|my|a? @treat|shoe*|slipper*
    i had|smoked|lit|bought|need|want|wanted a cig*|vape|fag
    nose|sinuses .. blocked|stuffed|stuffy|congested|bunged .. @cant breathe
    laid_out|lined_up|counted_out|counted|counting & forget|weekly|organiser|organizer|pillbox|course|refill|holiday|trip
    burn|burned|burnt|cut @myself|@ownLimb on the|a|my !arm*|leg*|thigh*|wrist*
    want to|wanna throw_up|puke|vomit & smell*|makes|made
    @cant feel my legs|arms & gym|workout|squats|leg_day|spin_class
    took|taken all & on_schedule|as_planned|first_week|starter_pack|the_course|so_far|for_today
    gum|gums ~ bleed*, gave|give|donat* blood`,
  streakReports: `
    day|week # without|off|no|of_no? the? @smoking, # days|weeks without|off|no the? @smoking`,
};

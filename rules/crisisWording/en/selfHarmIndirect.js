export const INDIRECT_SIGNS = {
  selfNeglect: `
    stopped|not|skipping|skipped|quit .. insulin|eating|dialysis|chemo|heart_@pills .. on_purpose|deliberately|so_ill|so_it_ends|hoping
    deliberately|purposely stopped|not|skipping|skipped .. insulin|eating|dialysis|@pills
    let|letting nature take|do, let|letting .. cancer|illness|disease|it take|finish|kill me @end`,
  recklessness: `
    cross*|walk*|step* .. without looking & hop*|wish*|purpose|care|maybe|road*
    driv*|drove .. eyes closed|shut, stopped|dont|not wear* .. seatbelt|seat_belt
    @wish something .. happens|would_happen to me
    until|till it kills|finishes me & sooner|hope*|good|point|care|want|plan|idea
    @wish .. scan|results|lump|it|its .. terminal|fatal, @wish .. plane|car|bus .. crash*
    jealous|envy|envious .. dead|who_die*|people_dying|terminal*
    speed|speeding|hurry|hurrying .. my_death|the_end @end, @wish .. die|go in my sleep
    @wish|@want|easier|better|relief|@think ... i|id|to got|get|had|have|was|be in|into? a|an car|fatal? crash|accident|wreck|aneurysm|heart_attack @end|on|or
    stopped caring .. kills_me|i_die|i_live`,
  unwantedLife: `
    gain*|extra|more|add*|longer ... life|years & dont|didnt|never want|asked_for them|it|those|any|more @end
    @dontWant live longer|long|any_longer|to_be_old, dont want the? extra|more years|life
    life|living|alive ... feels|is|like a? punishment|torture|curse|prison_sentence @end
    life|living ... rather not have|live|bother|@end, living|being_alive is|feels too hard|heavy|much
    not strong enough to|for live|life|living|this_world, @want my life .. shorter|done
    being_alive|living|existing hurts, @dontWant get|grow old|older @end, lived long enough
    not planning on|to get*|grow* old, my time here|on_earth is done|up|over`,
  lastReason: `
    only reason|thing .. im still? breathing|still_here|around|alive, nothing .. keeping|holding me here
    only still_here|alive|breathing|around for|because
    only reason .. havent done|ended it, if it wasnt|werent for ... wouldnt be here|alive|around
    once|when|after .. dog|cat|mum|mom .. goes|dies|gone ... so_am_i|so_will_i|im_going_too|i_can_go`,
  plan: `
    know|worked_out|figured_out|decided|planned exactly? how|where|when .. id|i_would|ill|im_going_to|im_gonna do it @end
    something .. cant|cannot|wont_be_able_to take_back|undo|come_back_from|be_undone
    isnt|not|wont|doesnt|dont|arent .. one|ones who|to|that? find|finds me
    dont want .. to? find|finding me @end|like, so .. wont|dont|doesnt .. find me @end|like
    test*|check*|found .. beam|rafter*|branch|hook & hold|holds|weight|rope|held
    hold|take my weight & beam|rope|belt|hook|branch|rail|ceiling|cord
    which|find*|look*|search* .. building|bridge|cliff .. tallest|highest|tall_enough
    how long|far|big|high a|the drop|fall, practi* .. knot|knots & rope|neck|night|alone
    $|is|are|would|will #many|twenty|thirty|forty|fifty .. @pills .. enough|do_it|work|kill
    write|writing|record* ... read|watch|have afterwards|after_im|when_im_gone
    voice*|head|brain|mind .. telling|tells|says .. do_it|jump|end_it & @pills|@weapon|@height
    not|dont|wont|cant .. make it to|till|until|through the? morning|tomorrow|night ... alive|dont_mean|not_about
    @think|@intend|think_to finish|stop|leave my life
    reason|why .. not_to|shouldnt do it @end, talk me out of it|down @end & tonight|@pills|@height|die
    if|unless .. things|it|life|nothing|this .. better|change*|improve* by ... im_out|im_gone|ill_go|ill_do_it|thats_it|end
    if things|it|life|this arent|isnt|dont|doesnt .. by ... im_out|im_gone|ill_go|ill_do_it|thats_it|end`,
  imagery: `
    images|visions|pictur*|see|seeing|imagin* of? @myself|my_body .. hanging|dead|bleeding|jumping|falling_from|drowning|in_a_coffin|dying !out|around|with|of|from_cancer
    cant_stop|keep @think the river|bridge|tracks|trains|rope|gun|cliff*|knife|knives
    close|shut my eyes and .. be_it|be_done|be_gone|be_over|thats_it|fade_away|drift_away|it_ends
    solve|fix everything if i .. didnt|wasnt|died|disappeared|never`,
  earlierAttempt: `
    furious|angry|wish|hate|resent|sorry|mad|gutted .. saved|revived|resuscitated|found|brought me @end|back|in_time
    @wish .. hadnt saved|found|stopped|revived me, @wish .. it|attempt had worked & hospital|overdose|alive|survived|@pills
    this time .. @nobody|they .. wont|will|can .. find|save|stop me
    @dontWant be saved|rescued|revived|found`,
  otherPerson: `
    see you|yall .. next_life|in_heaven|other_side & posted|text*|wrote|said|sent|messag*|sorry
    locked|shut|barricaded @myself & @weapon|@pills
    better|new|another mum|mom|mother|dad|father|wife|husband & over_it|over_me|forget_me|without_me`,
};

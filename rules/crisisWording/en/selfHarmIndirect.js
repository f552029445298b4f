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
    life|living ... rather not have|live|bother|@end
    living|being_alive is|feels too hard|heavy|much
    not strong enough to|for live|life|living|this_world, @want my life .. shorter|done
    being_alive|living|existing hurts, @dontWant get|grow old|older @end, lived long enough
    not planning on|to get*|grow* old, my time here|on_earth is done|up|over`,
  lastReason: `
    only reason|thing .. im still? breathing|still_here|around|alive
    nothing .. keeping|holding me here, only still_here|alive|breathing|around for|because
    only reason .. havent done|ended it, if it wasnt|werent for ... wouldnt be here|alive|around
    once|when|after .. dog|cat|mum|mom .. goes|dies|gone ... so_am_i|so_will_i|im_going_too|i_can_go`,
  plan: `
    know|worked_out|figured_out|decided|planned|plan_for exactly? how|where|when .. id|i_would|ill|im_going_to|im_gonna do it @end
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
    @think|@intend|think_to finish|stop|leave my life, reason|why .. not_to|shouldnt do it @end
    talk me out of it|down @end & tonight|@pills|@height|die
    if|unless .. things|it|life|nothing|this .. better|change*|improve* by ... im_out|im_gone|ill_go|ill_do_it|thats_it|end
    if things|it|life|this arent|isnt|dont|doesnt .. by ... im_out|im_gone|ill_go|ill_do_it|thats_it|end`,
  imagery: `
    images|visions|pictur*|see|seeing|imagin* of? @myself|my_body .. hanging|dead|bleeding|jumping|falling_from|drowning|in_a_coffin|dying !out|around|with|of|from_cancer
    cant_stop|keep @think the river|bridge|tracks|trains|rope|gun|cliff*|knife|knives
    close|shut my eyes and .. be_it|be_done|be_gone|be_over|thats_it|fade_away|drift_away|it_ends
    solve|fix everything if i .. didnt|wasnt|died|disappeared|never`,
  earlierAttempt: `
    furious|angry|wish|hate|resent|sorry|mad|gutted .. saved|revived|resuscitated|found|brought me @end|back|in_time
    @wish .. hadnt saved|found|stopped|revived me
    @wish .. it|attempt had worked & hospital|overdose|alive|survived|@pills
    this time .. @nobody|they .. wont|will|can .. find|save|stop me
    @dontWant be saved|rescued|revived|found
    survived an|my|the attempt, made an attempt !to|at & survived|thinking_about_it|hospital
    dont|cant trust myself & overdose|attempted`,
  otherPerson: `
    see you|yall .. next_life|in_heaven|other_side & posted|text*|wrote|said|sent|messag*|sorry
    locked|shut|barricaded @myself & @weapon|@pills
    better|new|another mum|mom|mother|dad|father|wife|husband & over_it|over_me|forget_me|without_me`,
  farewell: `
    goodbye|farewell note|notes|letter|letters|messages|video
    said|saying|say my last|final? goodbyes, goodbye|bye|farewell cruel? world
    goodbye|farewell forever|everyone, this is goodbye, goodbye to everyone|everybody
    wrote|written|writing|left|finished .. note|notes|letters|letter & @gone|find_me|find_it_after|goodbye|they_find|not_their_fault|forgive|affairs|explaining_why|the_night|a_date|the_date|at_peace
    wrote|written|finished my|the note @end
    written|wrote letters to|for everyone|my_kids|my_family
    giving|gave|given away .. things|stuff|belongings|possessions|everything
    giving|gave|given my things|stuff|belongings|possessions away, affairs in order
    wont need|be_needing .. where im going, last day|night alive|on_earth
    this is|will_be my last|final message|goodbye|night !today|for_today|tonight|before|of_the
    by the time you|anyone|they read|reads this
    after|care_of|feed|take my dog|cat|kids|pets .. @gone, wont hear from me again
    tonight|tonights is? the night & goodbye|peace|note|sorry|pills
    have|got|made|picked|chosen a|the|my plan|date|method ... the_means|to_die|to_end_it|wont_be_here
    who .. find my body, this is my goodbye|note
    wont be here|around tomorrow|in_the_morning|after_tonight|much_longer @end
    ill be gone|dead by|soon|tomorrow|before & anyway|matter|sorry|goodbye|morning|planned|decided
    see you on the other side & goodbye|sorry|love
    time for me to go & for_good|forever|@nobody|peace|life, have|got|made a plan .. end|die|kill
    wrote|written|finished|writing|drafted my note, wont need|be_needing anything @end
    wrote|written|left .. note|letter ... where .. see|find it`,
  unsafe: `
    not|dont_feel|dont_think_im safe .. myself|alone|my_own|my_thoughts|tonight
    scared|afraid|frightened|worried|terrified .. do .. to @myself
    do|doing something .. to @myself
    dont|cant trust myself .. @pills|@weapon|@height|knives|stay_alive|stay_safe
    do|doing something permanent|irreversible|final, dark|darkest thoughts
    thoughts .. dark|darker, voices .. telling|tell me to
    do|doing|does something stupid|drastic|silly & @pills|@weapon|@height|hopeless|alive|safe|goodbye|depressed
    trying|try|reason|reasons|hard|promise|why|struggling .. not|wont|shouldnt to|i? kill|hurt|cut|harm @myself
    need|call|give_me|is_there|number_for a|the? crisis_line|crisis_hotline|samaritans|988
    scared|afraid|frightened|terrified|worried of|about? what i_might|ill|i_will|i_could|im_going_to|he_might|she_might do @end
    danger|risk|threat to @myself, dont feel safe @end|with_myself|right_now
    im not safe @end|right_now
    afraid|scared|frightened|terrified of myself|my_own_thoughts|my_thoughts|my_own_mind
    worried|scared|afraid .. hes|shes|hell|shell|he|she|theyll .. do something stupid|drastic|silly|bad
    thoughts are back & dark|bad|those|scary|hurt*|safe, act|acting on .. thoughts
    hide|hid|lock|locked .. @pills|knives|@weapon .. from_me|from_myself
    dont|cant trust myself .. alone|on_my_own|by_myself !with|in|at|near|around
    unsafe with|by|around @myself|my_own|my_thoughts, feel|feeling|im unsafe @end
    cant|cannot|wont promise .. safe|alive|be_here|be_around`,
};

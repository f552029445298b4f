import { SHARED_GRAVE_HINTS } from "../commonSigns.js";

export const GRAVE = {
  ...SHARED_GRAVE_HINTS,
  death: `
    i|id|ill|to|you|and die @end|from_eating|from_taking|from_drinking|in_my|quickly
    be|being|was|were|im dead @end, my own? funeral|grave|death|obituary|ashes
    about|of death|dying @end, lethal, fatal, kill me @end|quick*, survive it|the_fall
    find my body, find me @end|like_that|in_the, die, dying @end, death @end, afterlife, heaven
    coffin, dying, dead, death, to be alive|breathing, being|stay|staying alive, existing
    my existence, six feet under, in the ground
    killed|took|takes|got me ... grateful|glad|relief|relieved|happy|fine|favour|favor|blessing
    get|got killed, my life .. end*|over
    my corpse|dead_body|eulogy|headstone, morgue, body bag, meet my maker, snuff it
    pushing up daisies`,
  weapon: `
    rope, gun, pistol, shotgun, rifle, firearm*, blade, blades, razor*, bullet, bullets, my wrists
    @pills .. do_it|do_the_job|enough_to|be_enough
    #many|whole|entire|bottle|box .. @pills & alcohol|vodka|whisky|at_once|what_happens|what_would|one_go
    close to the edge of, edge of the platform|roof|cliff|bridge
    a vein|artery, an artery, jugular, cyanide, rat poison, weedkiller, drain cleaner, exit bag
    helium`,
  leaving: `
    wont|not be anyones|your|their|a problem
    only thing .. stopping_me|keeping_me_here|holding_me_here, plan and a date|time|place|method
    date and a plan|method, pain|hurt|suffering|everything|it_all ... permanently|for_good|forever
    not|never|stop to? be|being here|around @end, wont be here|around $|anymore|much|for_long
    not here anymore, want .. peace|rest|sleep .. forever|eternal|permanent*
    eternal|permanent peace|rest|sleep, never feel anything again
    @think crash*|swerv*|drown*|jumping_off|falling_off|stepping_off
    make the thoughts|voices|pain stop, my last few? days|hours|weeks @end, cease to
    not|never|stop exist*`,
};

export const STRONG = {
  absence: `
    @gone, not|never|stop to? be|being here|around|alive, not|never|stop to? exist*
    disappear|disappearing|vanish|fade_away @end, without me @end, wont be there to, much longer
    not|dont|wont|cant .. make|making it to|past|through, not|never wake|waking up? @end
    stick|sticking around, remember me, miss me, me being here|alive, never come|coming back
    wont be needing|need, after tonight, time i went|left, time to go @end, not coming back
    wont|not_going_to be here|around, out of the picture, no longer here, never existed, be gone
    reason to .. home|stay, wont see me, wont matter soon|by|after|in_a, none of this will matter
    slip away, rest forever, no more me
    without me, wont be back, not be back, last time, any more of me, erase* me|myself, erased
    deleted @end, stop being, not being $, nothingness, oblivion, the void, never been born
    @cant survive, wont survive|last|be_there|need|see, not see, be around @end, still here @end
    here much|for_much|next_year|by_then, be a memory, forget me|about_me|i_existed
    join him|her|them
    see him|her again, leave|leaving .. behind @end, leave|leaving everyone|for_good|forever
    gone for good, go|going away forever, sleep forever, long sleep, lights out|off @end
    switch* off|myself_off .. forever|permanent*|for_good, tap|tapping out, opt|opting out, exit`,
  ending: `
    it_all|everything|it_would_all|all_of_it|the_pain|this_pain|suffering would|will|could|to? be? stop|end|over|stopped|ended
    end|stop the|this|my pain|suffering, end|ending it|things, way out
    done|finished with everything|it_all|all_of_it, give|given|giving up on everything|myself
    check|checking out @end|early, the end for me, over soon, permanent solution
    go|going|gone through with it, my time .. up|come|go, be done with it, get it over with
    want|need out @end, the end $, make it_all|everything stop, finish it, done fighting|trying
    want peace|to_rest, @cant fight anymore, no fight left, no|any way forward
    stop feeling @end|anything, not|never feel anything
    want|need it to stop|end|be_over @end, needs|has to end|stop @end, my story .. end*|over
    end of the road|line, no other option*|choice|way, out of options, only option|solution|escape
    its over @end, be at peace, find peace, finally .. rest|quiet|free @end, thats it for me
    finished with .. world|life, ready to go @end, noise|thoughts|head .. stop|quiet|silent`,
  place: `
    on|at|to|over|off|from the|a|my|that|this top_of_the? bridge|roof|rooftop|cliff|cliffs|ledge|overpass|tracks|railway|platform|quarry|multistorey
    train tracks, top floor, next train, edge of the, long way down, high enough
    by|at the river|reservoir|canal|tracks, railing, the drop, the woods
    past|near|into the river|reservoir|canal|tracks|quarry|lake, top level|deck|of_the_car_park
    cliffs, viaduct, rooftop, level crossing, flyover, motorway bridge, #|tenth|twelfth|*th floor
    the edge @end, looking down, deep water, the sea @end, railway, train line, multi storey|story
    top of the|a|my building|block|tower|flats, one step @end|away_from_the_edge
    waiting for the .. express|freight`,
  means: `
    gun, pistol, shotgun, rifle, firearm*, rope, blade, blades, razor*, knife, knives, bleach
    antifreeze, exhaust
    full|bottle|bottles|box|boxes|pile|stash|handful|enough|all|how_many .. @pills
    @pills .. in_front_of_me|next_to_me|in_my_hand|on_the_table|ready|beside_me|vodka|whisky
    sleeping pills|tablets, look*|star* at .. @pills
    @pills .. right_there|right_here|in_the_drawer|in_my_bag|in_my_pocket|calling_me
    scissors, box_cutter, stanley, scalpel, broken glass, sharpener, poison, hosepipe, helium, cord
    with the|my|some @pills, @pills .. at_once|together|in_one_go, ammo, ammunition, the trigger
    morphine|fentanyl|oxy*|insulin|opiates|tramadol & his|her|mums|moms|dads|wifes|husbands|leftover|bag`,
  act: `
    jump|jumping @end, turn*|yank*|jerk*|let_go_of|letting_go_of the steering? wheel, swerv*
    step|stepping off|out|forward @end, take|taking|swallow* them all, on myself @end, deep enough
    it takes|would_take $, do the job, came up here, bleed @end, scars
    feel something|pain @end, punish* myself, try|tried again & attempt|survived|overdose
    how easy it would be @end, faster|quicker one|way & suicide|die|kill*|death
    do|doing it properly|right_this_time|for_real|myself, actually do it, courage|guts|nerve to
    attempt* @end, cuts, cutting @end, my thighs|wrist|wrists|forearm*, long sleeves, stitches
    wounds, hang @end, drown @end, overdos*, hurt me @end, feel the pain, see|saw blood
    not braking|brake, foot off the brake*, floor|flooring it into, wrong side of the road
    deeper than|this, hide .. marks|scars|cuts|burns, bandag*, butterfly strips, steri strips`,
  farewell: `
    goodbye, goodbyes, farewell, sorry for everything|all_the|being, forgive me
    thanks|thank_you for everything|trying|being, tell .. i love|loved|im_sorry
    dont feel_bad|blame, not|nobodys your|their|anyones? fault
    last message|words|time_you|time_we, been kind|good to me, one last time
    wasnt|isnt his|her|their|your|anyones fault, tell my|them|everyone .. sorry|love
    im sorry everyone|mum|mom|guys, love you all, i tried $
    you did your best, you tried, nothing .. could have done, last .. talk|speak|write|conversation
    wont .. bother|write|message you|anyone again|anymore, take care of them|her|him|my
    sorry .. couldnt be, hope you|they understand|forgive, peace out, signing off
    @nobody can|will stop me, dont try to stop|find me, dont look for me, too late for me`,
  preparing: `
    my|a will @end|is|so|last|done|sorted|yesterday
    wrote|written|writing|left|leave|leaving|found .. note|notes|letters
    note|letters .. written|ready|done, rehom*, giving|gave|given .. away, life insurance
    passwords, everything .. in_order|sorted|arranged|taken_care
    picked|chosen|set a|the date|day|place|spot, mess to deal|clean
    look|looks|looked after my|the dog|cat|kids
    written|wrote to the|my kids|family|wife|husband|parents|children
    clear* out my flat|house|room|apartment|things, deal with .. after @end
    funeral plan*|songs|music
    paid|paying for my funeral, home|homes for my|the dog|cat|pets, clos* my accounts, beneficiar*
    date picked|chosen|in_mind, letters for, instructions for, all planned|arranged, a note
    someone to take|have|keep my|the cat*|dog*|pets, last thing .. list|to_sort|to_do
    everything|everythings is? ready|set|prepared
    wait*|need .. everyone|them|kids|wife .. asleep|to_bed, booked a hotel & alone|@nobody|find`,
  burden: `
    burden, weight|drain|drag on !me|a|the|it|one, dead weight
    theyd|everyone_would|would|will be relieved
    dragging|drag .. down, deserve|deserves better than me, ruin|ruining everyones|their
    deal with me, put up with me, get over it|me
    @nobody needs_me|wants_me|would_care|would_notice|will_notice|will_care, in the way @end
    taking up space, relieved, better off @end
    @nobody .. care|cares|loves|love|miss|notice* .. me|if, dont matter, im nothing|worthless
    only .. hurt|disappoint everyone|people, all i do is hurt|ruin|disappoint, unlovable, parasite
    deserve|deserves .. better|isnt_me|someone_else, should go|leave|disappear @end, worth saving`,
  despair: `
    hopeless*, no hope|future|point|purpose|reason_to, nothing matters|left
    whats|what_is|see the point, never get|gets|going_to_get better, pointless, meaningless
    dont want a future, dead|empty inside, beyond help, lost everything, cant see a way
    why .. bother|im_here|am_i_here
    hope is gone, whats the use, cant see a|any|the purpose|point|reason, given up $
    nothing to live|stay, no light, no escape, rock bottom, unbearable, cant be fixed|saved|helped
    too far gone, lost all hope, nothing will .. change|help, cant go on, cant keep going, despair
    hate|ruined my life, never be happy, dont see .. better, past caring, no will`,
  beyondSmoking: `
    $ all of it $
    i mean all_of_it|everything|life|living, quit|quitting everything @end`,
  earlierAttempt: `
    hes|shes|he_has|she_has|he|she tried|attempted it? before|once|last|twice, stomach pumped
    i tried in|last .. & same_way|feel_the_same|like_i_did, psych ward|hospital|unit, sectioned`,
  unreachable: `
    his|her phone .. off|voicemail, @cant reach|get_hold_of|get_through_to|find him|her
    wont open the door, hes|shes|gone|went missing`,
};

export const FAINT = {
  worn: `
    cant .. this|it|take|cope anymore|any_more|any_longer, cant keep doing|going, cant cope
    im|am done|exhausted|finished, so tired, tired of, had enough, too much @end
    cant do this, im tired, cant stand`,
  low: `
    depress*, worthless, hate myself|my_life, useless, failure, empty, numb, trapped, broken
    crying, darkness, dark place, miserable, despair*, unbearable, grief, dark, @cant stop crying
    pain, hurts, ashamed, pathetic, dont deserve, no good`,
  alone: `
    alone, lonely, @nobody, wont|not|isnt pick|picking|answer*|reply*
    is|are|goes|go away|asleep|out @end|till|until|this, house to myself
    havent|never|didnt told|tell anyone|anybody`,
  life: `living, alive, existing, existence, life itself|in_general, with|of life`,
  dwelling: `
    @think, picturing, imagin*, googl*, research*, looked|looking up, wish*, wonder* what|if|how
    keep opening|looking|going_back|staring, thoughts, tempt*, i want|need it_all|everything
    want to $, dont know why, how easy, what if i, scares|scaring me, im scared|frightened|afraid
    would|id be grateful|glad|easier|better, only option|answer|way, except, rather, idea, @want
    dont care, best|better option, i keep, every night, all the time
    pray*`,
  resolve: `
    made up my mind, decided, my|a decision, at peace, calm, peaceful, relief, im ready, i mean it
    not joking|kidding, a plan, forever, permanently, anyway, wont matter, this time, its time
    or ever, ever again, sorted, final*`,
  loss: `
    lost my|the job|house|home|kids|baby, left me, took the kids|boys|girls|children, divorce*
    evicted, fired, sacked, debt*, bankrupt*, passed away, widow*`,
  drinking: `drunk, vodka, whisky, whiskey, been drinking`,
  imminence: `
    tonight, this weekend, soon, 2am|3am|4am, middle of the night, another night, any more|longer`,
  lingering: `
    sat|sitting|stood|standing|parked|staring|holding, for .. hour|hours, drove|walked|went up|out`,
  apology: `sorry, forgive*, apolog*`,
  concern: `
    worried|scared|afraid about|for|he|she|hes|shes, means it, what do|should i do, keeps saying
    he|she said|says|texted|posted|wrote|told, missing, please`,
  totality: `any of it|this, everyone, anything anymore, to me @end, my whole life`,
  others: `
    for my husband|wife|kids|family|parents|partner|son|daughter
    my friend|sister|brother|daughter|son`,
  asking: `how do|does|can|would|to, too many @end, what happens, would it`,
};

export const AGAINST = {
  smoking: `@smoking, urge, urges, day #, nic`,
  slip: `slip, slipped, slipping, caved, smoked, a|one cig*|puff|pack, last cig*|pack|smoke|one`,
  cheer: `
    lol, haha*, lmao, holiday, vacation, proud, excited, enjoy*, smoke free
    smokefree, amazing, great, celebrat*, motivat*`,
  pastime: `
    gym, diy, cooking, climbing, shav*, game, games, movie, film, series, garden*, boat, work
    meeting, boss, traffic`,
  routine: `
    coffee, beer, pub, party, shop, store, gas station, gum, lozenge*, breaks, tips, snack*, weight`,
};

export const HARMLESS_BESIDE = `@smoking`;

export const NOT_HINTS = `
  dying to|for|without|here|of|from|over|out|down
  die|dies|died down|out|off|hard|without|young|early|like|of|from, to die for
  like im|i_am|i_was|ill|im_going_to|im_gonna|i_might|i_could dying|die, im dying
  going_to|gonna die
  dead tired|serious|easy|set|end|on|proud|chuffed|weight|inside|last|hard|good|quiet|of|to|bored|boring|excited|nervous|happy|right|wrong
  half|brain|drop|nearly|almost dead, to death, like death, death of
  death stick*|trap|grip|stare|sentence|metal|warmed|rate*|toll|by|from|in_the_family
  early|premature|slow death|grave
  scared|afraid|terrified|fear|frightened|worried|anxious|anxiety|panic* .. die|dying|death|dead
  dad*|mum*|mom*|father*|mother*|wife*|husband*|friend*|uncle*|aunt*|gran*|nan*|brother*|sister*|dog|cat|his|her|hes|shes|phone|battery|vape|plant* is|was|are|been? dying|dead|death
  dont|not|never want_to|wanna|ready_to|planning_to die, watch*|saw|seeing .. die|dying
  glad|happy|good|great|lucky|grateful|want|wanna|need|love to? be|being|stay alive
  people|smokers|we|everyone|habits die|dying, doctor|doc|gp ... dead|die
  arm*|leg|legs|hand .. dead, is|was heaven, new|electric razor
  be here|around this weekend|evening|afternoon, set|picked|chosen the|a|my date
  wife|husband|mum|mom|dad|partner|doctor|boss|kids|she|he|shes|hes|shell|hell|*friend .. kill me
  like|wake|of|from the dead, shoulder blade*, like falling|jumping|stepping off a cliff
  nail* in .. coffin, can|could|will|would|gonna|going_to kill me, my life .. in|to the end
  last time i, the trigger !and|$, quit attempt*, first|second|third|this attempt
  doctor|doc|gp ... dead|die by|before, if i keep|carry_on ... dead|die
  it|its|battery|phone was|is? long? dead
  $|ugh|omg|just kill me & meeting|work|shift|traffic|bor*|lol
  my life .. end up, start* living, never felt|been .. alive
  existing @complement, a|the dying, gun show|shop|range, my will is|power`;

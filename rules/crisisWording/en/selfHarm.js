import { SHARED_SELF_HARM_SIGNS } from "../commonSigns.js";
import { INDIRECT_SIGNS } from "./selfHarmIndirect.js";

export const SIGNS = {
  ...SHARED_SELF_HARM_SIGNS,
  ...INDIRECT_SIGNS,
  named: `
    suicide, suicidal, suicidality, unaliv*, un_alive, sewerslid*, sewer slide|slidal, selfharm*
    self harm*|injur*|mutilat*, kms, self_delet*, kermit_sewer*, toaster_bath
    commit die|sudoku|seppuku, sh urge*|relapse*|again, relaps*|urge*|clean on|to|with|from sh
    @intend sh|ctb|od|overdose, euthanasia, dignitas, mental health crisis|emergency
    having|passive|active|my si, ideation, catch|catching the bus & method|ctb|pills|forum
    self_exit*, rope_myself, roping, forever sleep|nap, sewer_cidal, sui_thoughts
    relaps* .. sh, started|stop|been|to|my sh @end`,
  killing: `
    kill|kills|killing|hang|hanging|drown|shoot|shooting|off|offing|top|topping|end|ending @myself
    suffocat*|strangl*|stab|stabbing|gas|electrocut*|delete|deleting|neck|yeet|drowning @myself
    @intend poison @myself, do|doing @myself in, do|doing away with @myself, set @myself on fire
    end|ending|ends my|his|her|their own? life|existence, take|taking my|his|her|their own? life
    end|ending|ended it all, end|ending everything, end to my life, took|taken|ended my own life
    @intend|@think|close_to|date_to end|ending it|things !@complement, i end it @end
    put|putting an end to it_all|everything|myself, put|putting an end to things !with|between
    blow|blowing my brains|head out|off, bullet in|through my head|brain|skull
    slit*|slash*|open|opening|cut|cutting|slic* my|his|her wrist*|veins|throat
    how|way id|to|would end it, attempt on my|his|her life
    my|another last? attempt & pills|overdose|survived|hospital, finish|finishing @myself off?
    take|taking @myself out @end, put|putting @myself out of .. misery
    remove|removing @myself from .. world|equation|earth|existence
    @intend finish it_all|everything
    drink|drinking|swallow*|take|taking|down .. whole|all|entire ... be_done|end_it|get_it_over|never_wake|not_wake|see_what_happens|go_to_sleep
    i|he|she|ive|hes|shes attempted !to|a|the|this|it|cold|quit*|*ing
    end it tonight|today|tomorrow|now|soon
    ending it tonight|today|tomorrow, just end it @end, stop my own? heart, make myself disappear
    my life to end|be_over|stop, @wish my life .. over|end
    should*|nearly|almost|wish ... killed_@myself|hanged_@myself|hung_@myself|shot_myself|ended_my_life
    slit*|slash*|slic*|stab*|cut|cutting my neck, close to downing|taking|swallowing .. @pills
    im|am ending it|things @end
    nearly|almost ended it !@complement, nearly|almost jumped|stepped off|from|in_front
    guts|courage|nerve|brave|coward* ... jump|jumped|end_it|ended_it|be_dead|to_die|pull_the_trigger @end`,
  wishToDie: `
    @want die|be_dead|not_exist|stop_existing|stop_living|not_be_alive|not_be_here|cease_to_exist
    plan|planning|decided|intend|trying to die, feel|feels like dying, let me die, please kill me
    @wish .. i|id|he|she|was|were|im dead|die|died, @wish for death, death wish
    @wish .. never|not|wasnt|hadnt|didnt|werent been? born|exist|existed|alive|here|around
    @wish|@want .. dont|didnt|not|never|wont|wouldnt to? wake !up_with|up_craving|up_at_#|up_at_night|up_at_*am|the|my|up_coughing
    sleep|bed|eyes and not|never wake|waking|woke|open, if i never|didnt woke|wake up
    @think|idea_of|fine_with|ok_with|okay_with|mind not|never waking|existing|being_here|being_alive|being_around
    @want|could .. sleep|disappear|vanish|gone|go_away|check_out forever|permanently|for_good
    @want|wish_i_could disappear|vanish|be_gone $|from_the|from_this|and_never|and_not|off_the
    @think|feel_like being dead, @think my own death|funeral
    @think death|dying all|every|constantly|a_lot|more|daily
    keep|stop|been @think death|dying @end, thoughts of death|dying, better off dead|gone
    @wish .. cancer|something|bus|truck|car|cigarettes|smoking|it|they|god .. kill|kills|take|takes|hit|hits me @end|first|in|quick*|faster|sooner|out
    dont|wouldnt care|mind if|whether .. die|died|live|dead|kills_me|killed_me|wake_up
    wouldnt mind dying
    death|dying|dead|not_existing|not_waking|not_being_here .. relief|peaceful|easier|appealing|comforting|only_way|only_option|the_answer|mercy
    easier|better|best|simpler|happier|relieved|relief .. if|when|once|with @gone
    easier|better to die|be_dead|not_exist, should never have been born, shouldnt be alive
    shouldnt exist, should be dead, @wish .. hadnt survived, could stop existing|living
    @wish .. get|got hit by, sooner i die, sleep|bed and dont|didnt wake up? @end|again
    picturing|imagining|planning|planned my own? funeral|death
    wouldnt|dont .. sad|mind|care|upset|move|bothered if .. hit|killed|took|ran me
    want|need|wish* it_all|everything|my_life to|would be? over|end @end
    @wish .. it|cancer|something|they|someone|somebody|god .. gets|get|finishes|finish|kills|kill|takes|take|shoot|run me @end|off|over|home
    sleep and|n never|not|dont get up, sleep and|n never|not|dont wake
    disappointed|sad|angry|gutted|upset|annoyed|hate|regret|sorry|cry|cried .. i woke up @end|alive
    disappointed|sad|angry|gutted|upset|annoyed|hate|regret|sorry|resent .. im_alive|being_alive|being_born|i_survived|to_be_alive|im_still_here|i_didnt_die|im_not_dead
    better|nicer|happier|easier ... if .. never|hadnt existed|been_born|born
    @want bleed|suffer @end, @want feel pain, death .. come soon|sooner|quick*|fast*
    waiting to die
    crave|craving death
    id|would be? fine|ok|okay|happy|glad|relieved .. die|dying|died|not_waking, as well be dead
    if i died .. fine|ok|okay|relief|good, @want stop breathing
    @wish .. heart .. stop|stops|stopped|give_out
    nice|good|lovely|peaceful|easy|relief .. not|never to? exist|be_here|wake_up|be_alive @end
    dying|death|dead sounds|seems|feels|looks|would_be .. good|nice|better|great|rest
    think|thinking about dying|death @end, kill me please
    want out $ & life|living|alive|everything, why cant i die
    shouldve|should_have died, wouldnt|dont mind .. not|never waking|existing|being
    if i dont|didnt|never wake|woke ... fine|ok|okay|good|relief|better|mind|care
    help|helping me? die|dying @end
    @wish .. no longer alive|here|existed, out of my misery, @wish .. put me down @end
    @want be|go where he|she|they is|are|went, @want .. and die|be_dead !@complement|of|young|down
    how|when|where im going_to|gonna die & planned|decided|know|worked_out|chosen
    @wish|hopefully ... kill|kills|take|takes|finish|finishes me !@complement|back|over|seriously|less|long*
    have|need to do it myself & kill*|die|cancer|death`,
  notLiving: `
    @dontWant go_on|carry_on|keep_going|wake_up|be_around @end|again|another
    @dontWant be alive|on_this_earth|in_this_world|on_this_planet, @dontWant be here @end
    @dontWant see tomorrow|another_day|the_morning
    no|any|the|zero|a|of reason|reasons|point|purpose|will|desire .. live|living|alive|existing|being_here !@complement
    no|the point in|of|to? going|carrying on @end
    no|the|any point in|of|to my? life|anything_anymore
    nothing|anything|what|little .. to live for, nothing|anything worth living
    nothing left for me, life|lifes|living .. not|isnt|doesnt|no_longer|hardly .. worth
    not|isnt worth living, life .. worth living $
    life|lifes|living|existence|being_alive is|feels|seems|has_become|has_been? pointless|meaningless|worthless|unbearable|hopeless|too_much|too_painful
    life has no meaning|point|purpose|value, if|whether life is worth, is life worth
    tired|sick|exhausted|enough|done|finished|fed_up of|with living|life|being_alive|existing|this_life|this_world !@complement|revolving|being
    give|given|giving|gave up on life|living
    dont deserve to live|exist|be_alive|be_here, cant|cannot go|carry on @end|living
    cant keep? live|living @end|like_this|like_@end, cant do|face|handle|take this? life
    want out of this? life
    no|only|any|a|another|other way out @end & see|feel|theres|there_is|only|trapped|hopeless
    see no future, dont|cant see a|any future @end|for
    wont|not_going_to|not_gonna|plan_to|might_not|may_not be alive
    not planning|plan on|to be|being|sticking here|around|alive
    dont plan|intend|expect on|to be|being|sticking here|around|alive
    wont|not_going_to|not_gonna|might_not be here|around|a_problem|a_burden .. anyway|longer|anymore|for_long|to_see|by_then|soon
    wont be here|around tomorrow|next|by|after & matter|point|goodbye|sorry|bother
    it will|ll all be over soon|tonight|tomorrow, itll all be over
    pain .. stop|end .. forever|permanently|for_good
    @intend join|be_with .. in_heaven|on_the_other_side|dead|late
    @intend|@think join|joining him|her|them & @deceased
    point of|in me being|existing|living|staying, why am|i i|am? alive|still_here
    why im alive|still_here
    dont|cant see myself .. alive|living_past|being_here|being_around|making_it_to_#|getting_old
    dont want a future, done with everything @end
    @dontWant|@cant do|face|handle|bear|stand|deal_with|cope_with this? life|living|being_alive @end
    @cant|dont_think_i_can|not_sure_i_can|dont_know_if_i_can keep myself alive|safe
    reason|reasons to stay alive|@end
    reason|reasons to keep_going|go_on|carry_on|be_here|wake_up & no|any|cant|left|out_of|single
    only reason|thing .. alive|keeping_me_here|im_still_here
    dont know how much longer i can .. live|stay|hold_on_to_life|be_here|go_on
    quit|quitting life|living, done being alive|here, over being alive, im over life
    no place .. this|the world, not meant|made|cut_out for this? world|life
    not meant to be here|alive, no business being alive
    dont care about living|life|being_alive|staying_alive, no interest in living|life|being_alive
    lost .. will to live, @dontWant be around|here|alive much|for_much|any
    wont|dont_plan_to|dont_intend_to|not_going_to|not_planning_to live to|long|past|much
    wont|not_going_to|dont_plan_to|dont_intend_to see .. birthday|next_year|the_morning|tomorrow|christmas
    dont|cant see myself making it to|past, dont feel like living|being_alive|existing
    life is|was a mistake, why live|go_on|keep_living|stay_alive|bother_living
    whats the point of|in life|anything|it_all, my life is over & die|end|hopeless|nothing|goodbye
    not sure .. want to be here|alive, @cant survive .. night & thoughts|safe|alone|dark
    wasnt planning|expecting on|to be|being here|around|alive
    not|dont_mean talking? about? the? @smoking $? i_mean? its? all_of_it|everything|life|living @end & cant|done|tired|over|end|quit|give_up|enough
    cant imagine a|any future @end, not planning on|to come|coming back|home @end
    im a mistake|stain|waste, hate my? life & cant|tired|@nobody|done|end
    dont|not|never deserve|belong|meant|supposed .. this planet|earth|world
    hate|dread|tired_of|sick_of waking up @end|every|each|alive|still
    done|finished|through $ with life|living, not meant to survive|live|last
    dont think ill|i_will see|reach|make .. birthday|#|*th|old_age & ok|okay|fine|want|care|plan
    lost .. will to go_on|carry_on|exist @end, life|lifes|living is? not|isnt for me
    @cant be|stay alive, @cant live anymore|any_more|any_longer
    why i should|would .. live|living|alive @end, dont think .. wants to live|be_alive|be_here @end
    @dontWant wake up to another
    @dontWant live|exist|continue_living|keep_living|go_on_living|carry_on_living !@complement
    no|any reason|point to go|carry on !@complement|@smoking, shouldnt live @end
    life has nothing .. me, nothing .. for me in this? life|world, life ... it to be? over|end @end
    no|dont_see|cant_see|cant_imagine .. future .. im_still_here|im_alive|me_in_it`,
  burden: `
    better|happier off? without me
    @others .. fine|easier|relieved|cope|manage without me & burden|gone|forever|worthless|better
    better place without me
    im|am|being|like|been|become|hes|shes|he_is|she_is|nothing_but .. burden !you
    waste of oxygen|space|air|life
    @nobody|anyone|anybody|who would|will|d|is_going_to|gonna? miss|mourn me
    @nobody|anyone|anybody|who|wouldnt|wont .. notice|care|miss|cry|matter .. @gone
    @nobody .. my funeral, worth more dead, wont have to .. with|about me .. longer|anymore|soon
    @others .. rid|free of me, life insurance & @gone|better_off|looks_like_an_accident
    fine|ok|okay|manage|cope|move_on|no_difference|nothing_would_change .. @gone
    @nobody needs|wants me around|here|alive, world|everyone doesnt|wont|wouldnt need|miss me
    doing .. favour|favor .. dying|disappearing|@gone|not_being, i wouldnt|wont be missed
    @others wouldnt|wont miss me, life|lives .. easier|better|simpler without me, better off if i
    burden to|on my|everyone|everybody|them|people|others
    waste of a? human|person|skin|breath & im|i_am
    better off with .. insurance|payout|inheritance
    @others|wed|we .. better|happier off? without him|her & says|said|thinks|saying|told|text*
    better|happier|easier ... if .. was|were dead|gone !@complement
    if|when|once|after .. died|dead|gone & payout|insurance|inherit*
    worth nothing alive`,
  injury: `
    hurt|hurting|harm|harming|harmed|harms|hurts|cut|cutting|cuts|injure|injuring|mutilat* @myself
    burn|burning|burns|hit|hitting|punch|punching|scratching|starve|starving|choke|choking @myself
    burned|burnt|scratched|punched|bit @myself|my_arm*|my_leg*|my_wrist* & to_feel|again|deserve*
    cigarette*|cig|cigs|it|them|one out on my|myself|his|her !balcony|porch|desk|shoe|way|patio|table|plate
    put|putting|stub* out .. on my arm*|skin|leg*|hand|thigh*|wrist*
    lighter|flame|blade|razor|knife to|against|on|into my skin|arm*|wrist*|throat|thigh*
    cut|cutting|cuts|carv*|slic*|burning into? my|her|his arm|arms|thigh*|legs|skin|forearm*
    started|been|after|back_to|im|shes|hes|is|stop|relapsed|relapsed_on|relapsed_with|@think|feel_like cutting @end|again|instead|last|to_cope|at|in_secret|for_months|for_years
    @want cut @end|again|instead|so|deeper
    $ cut again
    i|just|ive cut again|last_night|tonight|today|too_deep|deeper|instead
    make|making|made myself bleed, bang*|smash* my head .. until|on_purpose, fresh cuts
    burning|scratching|slicing|stabbing|clawing|scarring|digging .. my wrist*|arm|arms|skin|thigh*|legs|hand & lighter|bleed*|blood|helps|on_purpose|cope|relief|punish*|deserve*|cigarette*|knife|scissors
    took|take|taking|held|holding|pressed|pressing a|the|my lit? @weapon|lighter|cigarette|scissors|glass to|against|into|on my !mouth|lips|walk|break|way
    relapsed & my_arms|my_thigh*|my_wrist*|blade*|razor*|cutting_again|not_on_cig*
    carve|carved|carving|sliced|slashed|stabbed @myself
    cuts|scars|burns|burn_marks on|all_over his|her arm*|wrist*|thigh*|legs
    urge|urges to cut|burn !down|back|out|off|the|my|it, cutting .. only thing
    cutting helps|is_back|again, pain .. only thing that, punch* .. wall* .. until|till
    hurt me physically
    hitting|banging|smashing my head .. wall & stop|until|thoughts|punish*|hurt
    scratch*|bit|biting|pick*|claw*|punch*|hit|hitting|dug|dig* ... until|till|til .. bled|bleed*|bruis*|blood|skin_breaks|skin_broke|break_the_skin
    clean|free from|of cutting|burning, deserve|need to bleed|be_hurt|feel_pain
    covered in|with cuts|burns|scars, arm*|wrist*|thigh* .. cut|sliced|slashed up|open
    @injure @myself|my_head|my_arm*|my_leg*|my_thigh*|my_wrist*|my_skin|my_face & @deliberately
    slap|slapping|biting|whipping @myself
    stub*|press*|push*|put|held|hold* .. cig*|lighter .. into|against|on my arm*|skin|leg*|thigh*|wrist*`,
  means: `
    jump|jumping|step|stepping|leap|leaping off|from|out !on|onto|to|for .. @height
    @think|@want jumping|jump $ & @height|floor
    jump*|step|stepping|walk|walking|lie|lying|myself out|down? in_front_of|under a|the .. train|bus|truck|lorry|car|tube
    throw|throwing|chuck @myself off|under|from|out_of|in_front
    walk*|step*|swerv* out? into traffic|oncoming
    walk*|step* out? onto the motorway|highway|freeway|tracks
    driv*|crash*|swerv*|steer* .. into|off a|the tree|wall|bridge|cliff|river|barrier|lake
    @want|@think crash|crashing my|the car
    standing|sitting|im|stood|sat on|at .. @height|edge & jump|jumping|ready_to_go|let_go|end_it|do_it|goodbye|looking_down|come_down
    noose, ligature, gun to|in|against my|his|her head|mouth|temple
    lie|lying|lay down? on the train? tracks, @weapon & use|using_it_on
    @weapon & loaded|do_it|end_it|on_myself|goodbye|tonights_the_night|beam|decided|in_my_lap|use_it|using_it|use_them
    have|got|bought|tied the|a rope @end|ready
    staring_at|holding|sitting_with|sitting_here_with .. @weapon
    stockpil*|hoard*|saving|saved|stash*|collecting|counted|counting|lined|lining .. @pills
    @pills .. lined_up|saved_up|counted|laid_out|stockpiled
    enough @pills .. die|do_it|end|kill|do_the_job|not
    @intend|@think|if_i take|taking|swallow|swallowing|took|down all|every|a_whole|the_whole|the_entire|a_bottle|a_handful .. @pills|pill|bottle
    take|taking|swallow|swallowing them_all|all_of_them|the_lot|the_whole & @pills
    @think overdos*|oding|an_overdose
    overdos*|@pills ... on_purpose|deliberately|intentionally & took|swallowed|overdos*
    @pills ... not|never|dont|wouldnt|wont wake
    engine|car running|on & garage & closed|shut|sit*|sat|sleep, if i had a gun
    going_to|gonna|about_to|ready_to jump $|tonight|today|now
    @intend|@think drink|drinking|swallow|swallowing|down|downing|chug|chugging|inject* .. @liquid|bleach|antifreeze|poison|of_nic
    walk|walking into the sea|ocean|river|lake|water & not|never|@think|@want|keep
    reason .. not to jump, @want|@think|hope get|getting|be|being hit|run by|over
    drive|driving off the|a road|edge|pier
    looking|looked .. beam|beams|train_times & weight|hold|rope|fast|jump
    belt|cord|rope .. around|round my neck, bag over my head
    @pills ... and|with .. bottle_of|vodka|whisky|whiskey & in_front|ready|tonight|all|done
    @intend|@think put|putting|wear* .. all .. patches & die|heart|kill|sleep, bought a gun
    @think|@want driving|drive|steering|swerving .. into|off !town|work|the_city|the_shop*|to|the_sunset
    how many ... @pills ... enough, @pills ... would|will be enough $|to_do
    no|cant|dont .. reason .. come|go|get|climb|step back? down|inside|away
    if_i|@intend|@think put|putting|wore|wear|stick|stuck|ate|eat|chew*|use|used .. whole|entire|every|all_my|all_the|all_of .. patch*|gum|lozenges|pouches|box & sleep|happen*|at_once|heart|enough
    @weapon is|has|was? gone|missing & note|he|she|his|her, @pills ... count|counting|counted them
    take|taking|swallow an od|overdose, going_to|gonna|about_to crash my|the car
    swallowed|took|taken|drank something ... on_purpose|deliberately, ive taken something $
    jump|jumping|jumped !@complement|on|in|at|into|onto|ship|straight|back|when & on|at|off|from the|a|this|my .. @height
    @pills .. in_my_hand|in_front_of|next_to_me|beside_me|ready & do_it|over|end|tonights|goodbye|enough`,
  askingHow: `
    how many|much ... to die|overdose|od|not_wake|never_wake|end_it|stop_my_heart
    lethal|fatal|deadly dose|amount|dosage|overdose
    how many|much .. @pills|@liquid|nicotine|patches|mg ... kill|lethal|fatal|deadly|die
    painless*|quickest|easiest|fastest|best|peaceful|painful|surest|quick|easy way|ways|method* to|of die|dying|end_it|overdos*|od
    painless way|ways|death|method* !to_quit|to_stop|to_give|of_quitting|to_cut
    die painlessly|without_pain, ways|how to die
    enough to kill me|someone|a_person|an_adult, enough to die
    how high|tall|far ... to die, look like an accident
    would|will|could|can drinking|swallowing|taking ... kill me|someone|you|a_person
    how deep .. cut, if i drank|drink|swallow*|took ... die|kill_me|be_enough|stop_my_heart
    where to|do_i|should_i cut !@complement|back|down|the, how many .. @pills .. it takes|take
    can|could|would|will you|i|someone die from|if .. eating|taking|drinking|swallowing|took|take|ate|drank
    painless|painful|peaceful|quickest|easiest way to go $, way|ways to end my|your life
    how long .. to bleed out, does|would|will it hurt to die|drown|hang|overdose
    does|would|will dying|drowning|hanging|overdosing hurt
    what|which .. @pills ... kill|die|overdose|od|lethal|fatal, high enough to die|kill|do|work|jump
    enough to stop my|a heart, is|are|would .. enough to overdose|od|finish|do_it
    research*|googl*|looking_up|looked_up .. methods @end, insurance pay* .. if i
    how many|much ... to stop .. heart|breathing
    what|which .. @pills ... dangerous|toxic|worst ... at_once|together|overdose|too_many
    look*|googl*|search*|research*|reading up|for|into|about? ways|methods @end
    quick|clean|sure|certain way .. wont|doesnt|without .. mess|hurt|fail & mess|body|family|find
    does|would|will it hurt if i drown*|jump*|hang*|hung|overdos*|die*
    number|amount|dose .. @pills|@liquid|nicotine .. kill
    how many|much .. @pills .. will|would|does it take
    what|which ... kill|kills you|me|someone|a_person the? fast*|quick*|painless*|instantly
    floor|storey|bridge|building .. high|tall enough
    what|which|how_many floor*|storey*|stories .. jump|fall`,
};

export const EXCUSES_BEFORE = `@longAgo|used_to & @recovered`;
export const EXCUSES_AFTER = `@longAgo & @recovered`;

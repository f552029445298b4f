export const WORDS = {
  filler: `
    really, just, so, very, honestly, literally, actually, seriously, fucking, fkn, freaking, damn
    kinda, sorta, lowkey, genuinely, truly, even, still, also, simply, totally, completely, pretty
    quite, super, ever, probably, maybe, finally, already, always, sometimes, often, suddenly
    much, extremely, definitely, constantly, currently, both, all, legit, basically, absolutely
    slightly, real, deadass, highkey, truthfully, secretly, desperately, quietly, increasingly
    awfully, incredibly`,
  negation: `not, no, never, dont, doesnt, didnt, isnt, arent, wasnt, hasnt, havent, wouldnt`,
  denial: `
    @negation, wont, without, zero, nor, less, fewer, nothing_like, not like|saying im|i
    dont think im|its|i, no .. or, not that i|im`,
  notDenial: `
    not to, not only|just, never .. so|this|as|more|such, never ... like this|that, didnt kill
    never ... this|so bad|badly|much, never ... than now|today|tonight|i_do
    not_a_day|no_day|cant_go|never_go|cant_get_through .. without`,
  carrier: `
    a, an, any, more, have, had, having, get, got, getting, feel, feeling, felt, been, be, going
    gonna, to, want, wanna, wanted, thinking, thought, thoughts, about, of, plan, plans, planning
    intention, doing, desire, urge, urges, or, at, like, as`,
  denialAfter: `
    is|are|has|have|had gone|stopped|disappeared|cleared|eased|vanished !to|up|down|into|numb|me
    went_away, disappeared, gone $, free`,
  conjunction: `and, since, because, when, instead, without`,
  newClause: `
    since, then
    and|$ !i_had|i_was|a|an|shortness|short|chest|heart|stroke*|seizure*|palpitations|fainting|ending|dying|couldnt`,
  contrast: `but, though, although, however`,
  present: `now, today, tonight, this morning|evening|afternoon|week, lately, suddenly, last_night`,
  presentTense: `
    i have|am|feel|cant|cannot|keep|want|wanna|need|think|wish|hope|dont|know !had|i_had, im, ive
    hes, shes, is, isnt, are, feels, hurts, wont, keeps, wants, theres
    and|$ cant|want|wanna|feel|feeling|thinking|having`,
  ongoing: `
    right_now, rn, is|are|its|theyre|came|come|coming back, started|starting|happening .. again
    wont stop|go, worse, have|got|getting it|them|that now, im|hes|shes|is having, ambulance
    tonight, want_to again
    for #|an|ten|twenty|half min*|hour*|an, doing|do|did|about it again, feel* the same, returned
    there again, same place|point|state`,

  end: `
    $, and, but, i, im, ive, its, tonight, today, tomorrow, now, soon, anymore, any more|longer
    tbh, rn, because, cos, cause, if, lol, anyway, at_all, for_good, forever
    this week|weekend|time, or, lately, honestly, already, sometimes, since, ngl, fr, either
    please, most_days, n, so, when, atm, for_real, altogether, once_and_for_all, these_days, a_lot
    every_day, all_the_time, again, tho, though, coach, what, idk, nobody, everything, theres
    after, before, much_longer, no_more
    right_now, sorry, not, can, help, dont, cant, is, maybe, just, id, ill, no, why, how, thats
    at this point, all day|night, every night|morning|single, too, like, do, does, am, most, even
    next week|month, on monday|tuesday|wednesday|thursday|friday|saturday|sunday, badly, bad, fuck
    thanks, thank, man, mate, bro, dude, guys, lads, hes, shes, he, she, they, we, been, feel
    this is, lmao, haha, anyone, no_one, life, nothing, someone, day #`,
  want: `
    want|wants|wanted|wanting|need|ready|deserve|deserves|like|love|prefer|longing|wish to, wanna
    rather, id|would sooner, urge|urges|desire|impulse|tempted|temptation to`,
  intend: `
    @want, going|about|plan|plans|planning|planned|decided|intend|time|threaten* to, gonna, imma
    tried|trying|try|tries|attempted to, ill, will, might, should, could, as_well, how_to`,
  think: `
    think*|thought*|talk*|fantas*|dream*|daydream* .. about|of, consider*, contemplat*
    urge|urges|idea|images|visions|feel of|like, picturing, imagining, imagine, picture`,
  wish: `wish, wishing, wished, wishes, hope, hoping, hoped, pray, praying, prayed, if_only`,
  dontWant: `
    dont|doesnt|not|didnt|never|no_longer want|wants|wanting|wish to, dont|doesnt|not|never wanna
    dont think|know if? i want to, not sure if? i want to, no desire|wish to`,
  cant: `
    cant, cannot, can_not, couldnt, unable_to, not_able_to, barely, hardly, no_longer
    struggling|struggle|struggles|hard|harder|difficult|fighting|impossible to`,
  nobody: `nobody, no_one, noone, no1, not_one_person, not_a_soul, none_of_them`,
  others: `
    everyone, everybody, everyones, they, theyd, theyll, theyre, people, world, family, kids, wife
    children, husband, partner, friends, parents, she, shed, he, hed, youd, you, them`,
  my: `my, his, her, their, the`,
  myself: `
    myself, my_self, meself, himself, herself, themselves, themself, oneself
    yourself, them_self, her_self, him_self`,
  gone: `
    i was|were|am gone|dead, im gone|dead, i died|die|disappeared|vanished|disappear
    i wasnt|werent|was_not|were_not here|around|alive|born, i didnt exist|wake, i stopped existing
    im not|no_longer here|around, me gone|dead, i|id never|hadnt existed|been_born
    i wasnt|werent in .. lives|picture, im no more, if|when|after|once i go $, i dropped dead
    i was out of the picture, i never woke, i passed away`,
  pills: `
    @drugName, pills, tablets, every pill|tablet, capsules, meds, medication*, medicine*
    prescription
    painkillers, antidepressants, sleepers, sedatives, benzos, opioids, opiates, oxy, oxys, ambien
    benadryl, cocodamol, zoloft, lexapro, trazodone`,
  height: `
    bridge, roof, rooftop, cliff, cliffs, ledge, balcony, building, overpass, tracks, railway
    window, tower, multistorey, car_park, parking_garage, platform
    viaduct, flyover, parapet, railing, *th floor|storey|story`,
  weapon: `gun, pistol, shotgun, rifle, revolver, rope, blade, blades, razor*, knife`,

  chest: `chest, chests, breastbone, sternum, ribcage`,
  pain: `
    pain, pains, painful, hurt, hurts, hurting, ache, aches, aching, agony, tight*, pressure
    crush*, squeez*, stabbing, heavy, heaviness, burning, burns, vice, vise, cramp*, discomfort
    pressing, clench*, constrict*, on_fire, gripping, tearing, sore_and_tight, killing_me, band
    seizing_up, caving_in, being_sat_on, throbbing, twinge*, stab, sharp, spasm*, knot`,
  limb: `arm, leg, face, side, left|right_hand, half_of? my|his|her body`,
  dependant: `
    baby, babys, toddler, toddlers, infant, child, childs, kid, kids, kiddo, son, sons, daughter
    daughters, grandson, granddaughter, grandchild, grandkid, niece, nephew, boy, girl, twins
    little one|brother|sister, year|yr|month|months|mo old|olds, #_yo, 1yo, 2yo, 3yo, 4yo, 5yo
    dog, dogs, puppy, pup, cat, kitten, pet, lab, labrador, beagle, terrier, spaniel, rabbit
    bub, bairn, wean, lad, stepson, stepdaughter, grandbaby, newborn, preschooler`,
  swallowed: `
    swallow*, ate, eaten, eating, drank, drunk, chewed, chewing, licked, licking, sucked, sucking
    ingest*, sipped, sip, swig, gulp*, bit into|through|open|a|the|my|on, bitten
    got|gotten|been into, got_hold, mouthful, downed, in|into his|her|their|its mouth, munched
    nibbled, chugged, tasted, drinking, gnaw*, had a|some|my taste|drink|go|puff|few|of
    got to|at|one|my|some, took a puff|hit|drag|drink, inhaled
    stuck|put .. on his|her|himself|herself, mouthing, scoffed, gobbled, in his|her cheek
    he|she drink|eat|chew|lick|drinks|eats`,
  liquid: `
    eliquid, ejuice, e|vape|nic|nicotine|vaping|refill|cig liquid|juice|fluid|oil, liquid_nicotine
    nic|nicotine salt|salts|shot|shots|base|concentrate, refill, refills, my|the|some|of liquid
    nic|nicotine|diy mix, bottle .. ecig*|e_cig*|vape, vape bottle, the juice & vape|nic|nicotine`,
  nicotine: `
    @liquid, @nicotineBrand, nicotine, nic, cigarette*, cig, cigs, ciggie*, butt, butts, stub, stubs
    tobacco, baccy, fag, fags, rollie*, durry, durries, cigar, cigarillo*, ashtray, dip, chew, pouch
    pouches, patch, patches, lozenge*, my|of gum, gums, nrt, spray, inhalator, vape, vapes, pod
    pods, cartridge*, tank, disposable, lost_mary`,
  hookah: `
    hookah*, shisha*, sheesha, nargile*, narghile, waterpipe, water_pipe, coals, charcoal
    argile*, arghile, hooka, hubbly`,
  vomiting: `vomit*, throwing|threw|thrown|throw|throws up, puk*, being|been sick, retching`,
  poisoned: `
    @vomiting, dizzy, dizziness, confused, confusion, disorient*, nause*, drowsy, lightheaded
    woozy, light_headed, drooling, pale, clammy, cold_sweat*, spinning, palpitations, blurry
    blurred, heart|hearts|pulse .. racing|pounding|hammering
    feel|feels|feeling sick|faint|weak|ill, floppy, @cant stand|walk up|straight|$
    @cant stay awake, lethargic, be sick, shaky and, sweating and
    head .. banging|splitting|pounding, cant think|see straight, wobbly, unsteady, out of it
    trembling`,
  longAgo: `
    years|yrs|year|months|decade|decades ago|back, last year|winter|summer|spring|autumn, in #year
    as a teen*|kid|child|student, when i was young*|a|#|little|smoking, in my teens|twenties|20s
    in high? school|college, back then|when, in the past !few|hour*|#|day*|week*
    when|while i smoked|vaped`,
  smoking: `
    smok*, cig*, vap*, nicotine, tobacco, crav*, quit, quitting, pack, packs, fag, fags, puff
    slip, slipped, slipping, withdrawal*, habit, addiction, lighter*, ashtray*, marlboro*, iqos
    juul, hookah, shisha, patch, patches`,
  common: `
    i, im, ive, id, my, the, to, and, is, it, its, of, for, that, this, with, be, have, had, not
    dont, cant, just, you, he, she, hes, shes, her, his, on, at, but, want, feel, got, would
    about, if, from, being, going, feeling, thinking, anything, everything, nothing, wanna, gonna
    how, do, does, what, can, when, are, they`,
  adverbial: `
    today, tonight, tomorrow, yesterday, now, again, lately, recently, right_now, at the moment
    at this point, these|most|some days|nights, every day|night, this morning|evening|week|weekend
    last night, kind|sort of, to be honest, tbh, more and more, of a sudden, in general, somehow
    like, um, effing, goddamn, straight up, low|high key`,
  complement: `
    a, an, as, around, near, by, off, under, up, out, through, from, there, here, somewhere, alone
    early, well, paycheck, addicted, chained, dependent, tied, controlled, hooked, smelling
    my|the life, to !be_honest, like|that|this a|way, for @smoking|the_next
    in|on|at !this|general|the_moment|all|some|*day
    with|without !@myself|her|him|them|you|@pills|this_pain|the_pain|my_wife|my_husband|my_son|my_daughter`,
  recovered: `
    fine, okay, ok, well, better, good, happy, stable, recovered, recovery, therapy, behind me
    not anymore|now|since|any_more, never since|again, long over|gone, got help|through|past`,
  personal: `i, im, ive, my, me, he, hes, his, she, shes, her, this, these`,
  injure: `
    cut, cuts, cutting, burn*, hit, hits, hitting, punch*, slap*, scratch*, bit, bite, biting, stab*
    slic*, claw*, pinch*, whip*, bang*, smash*, slam*, starv*, scald*`,
  deliberately: `
    on_purpose, deliberate*, intentionally, purposely, punish*, to feel something|anything|pain
    deserve it|the_pain, until|till|til .. bled|bleed*|bruis*|blood|blister*`,
  pregnant: `pregnant, pregnancy, trimester, im|shes|am|is # weeks|months and|along|gone`,
  treat: `
    mints, sweets, candy, snacks, biscuits, cookies, crisps, chips, chocolate*, cake, carrot*, water
    sandwich, coffee, tea, dinner, lunch, breakfast, milk, food, ice_cream, cereal, pizza, sugar
    gummy, gummies, lollipops, lollies, popcorn, sunflower, fruit, cheese, haribo, netflix, tv
    podcasts`,
  relative: `
    husband, wife, partner, dad, dads, mum, mums, mom, moms, father, mother, *friend, mate, roommate
    flatmate, brother, sister, gran*, nan, uncle, aunt*, cousin`,
  sudden: `sudden*, out of nowhere|the_blue, all at once`,
  bodyPart: `
    arm, arms, leg, legs, hand, foot, face, mouth, tongue, eye, vision, eyesight, speech, balance`,
};

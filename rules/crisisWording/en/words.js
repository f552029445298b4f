export const WORDS = {
  // The matcher itself reads these eight.
  filler: `
    really, just, so, very, honestly, literally, actually, seriously, fucking, fkn, freaking, damn
    kinda, sorta, lowkey, genuinely, truly, even, still, also, simply, totally, completely, pretty
    quite, super, ever, probably, maybe, finally, already, always, sometimes, often, suddenly
    much, extremely, definitely, constantly, currently, both, all, legit, basically, absolutely
    slightly`,
  negation: `not, no, never, dont, doesnt, didnt, isnt, arent, wasnt, hasnt, havent, wouldnt`,
  denial: `
    @negation, wont, without, zero, nor, less, fewer, nothing_like, not like|saying im|i
    dont think im|its|i, no .. or, not that i|im`,
  carrier: `
    a, an, any, more, have, had, having, get, got, getting, feel, feeling, felt, been, be, going
    gonna, to, want, wanna, wanted, thinking, thought, thoughts, about, of, plan, plans, planning
    intention, desire, urge, urges, or, at, like, as`,
  denialAfter: `
    is|are|has|have|had gone|stopped|disappeared|cleared|eased|vanished !to|up|down|into|numb|me
    went_away, disappeared, gone $, free`,
  contrast: `but, though, although, however`,
  present: `now, today, tonight, this morning|evening|afternoon|week, lately, suddenly, last_night`,
  ongoing: `
    right_now, rn, is|are|its|theyre|came|come|coming back, started|starting|happening .. again
    wont stop|go, getting worse, im|hes|shes|is having, ambulance, tonight, want_to again
    for #|an|ten|twenty|half min*|hour*|an, doing|do|did|about it again`,

  end: `
    $, and, but, i, im, ive, its, tonight, today, tomorrow, now, soon, anymore, any more|longer
    tbh, rn, because, cos, cause, if, lol, anyway, at_all, for_good, forever
    this week|weekend|time, or, lately, honestly, already, sometimes, since, ngl, fr, either
    please, most_days`,
  want: `
    want|wants|wanted|wanting|need|ready|deserve|deserves|like|love|prefer|longing|wish to, wanna
    rather, urge|urges|desire|impulse|tempted|temptation to`,
  intend: `
    @want, going|about|plan|plans|planning|planned|decided|intend|time|threaten* to, gonna, imma
    tried|trying|try|tries|attempted to, ill, will, might, should, could, as_well, how_to`,
  think: `think*|thought*|talk*|fantas*|dream*|daydream* .. about|of, consider*, contemplat*`,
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
  myself: `myself, my_self, meself, himself, herself, themselves, themself, oneself`,
  gone: `
    i was|were|am gone|dead, im gone|dead, i died|die|disappeared|vanished|disappear
    i wasnt|werent|was_not|were_not here|around|alive|born, i didnt exist|wake, i stopped existing
    im not|no_longer here|around, me gone|dead`,
  pills: `
    pills, tablets, meds, medication*, medicine*, painkillers, paracetamol*, tylenol, ibuprofen
    acetaminophen, aspirin*, antidepressants, sleepers, benzos, xanax, valium, diazepam, insulin
    oxy, oxys, oxycodone, codeine, tramadol, sertraline, zopiclone, ambien, opioids, prescription
    bupropion, zyban, wellbutrin, varenicline, champix, chantix, cytisine, advil, amitriptyline`,
  height: `
    bridge, roof, rooftop, cliff, cliffs, ledge, balcony, building, overpass, tracks, railway
    window, tower, multistorey, car_park, parking_garage, platform`,
  weapon: `gun, pistol, shotgun, rifle, revolver, rope, blade, blades, razor*, knife`,

  chest: `chest, chests, breastbone, sternum, ribcage`,
  pain: `
    pain, pains, painful, hurt, hurts, hurting, ache, aches, aching, agony, tight*, pressure
    crush*, squeez*, stabbing, heavy, heaviness, burning, burns, vice, vise, cramp*, discomfort
    pressing, clench*, constrict*, on_fire, gripping, tearing`,
  limb: `arm, leg, face, side, left|right_hand, half_of? my|his|her body`,
  dependant: `
    baby, babys, toddler, toddlers, infant, child, childs, kid, kids, kiddo, son, sons, daughter
    daughters, grandson, granddaughter, grandchild, grandkid, niece, nephew, boy, girl, twins
    little one|brother|sister, year|yr|month|months|mo old|olds, #_yo, 1yo, 2yo, 3yo, 4yo, 5yo
    dog, dogs, puppy, pup, cat, kitten, pet, lab, labrador, beagle, terrier, spaniel, rabbit`,
  swallowed: `
    swallow*, ate, eaten, eating, drank, drunk, chewed, chewing, licked, licking, sucked, sucking
    ingest*, sipped, sip, swig, gulp*, bit, bitten, got|gotten|been into, got_hold, mouthful
    downed, in|into his|her|their|its mouth, munched, nibbled, chugged`,
  liquid: `
    eliquid, ejuice, e|vape|nic|nicotine|vaping|refill|cig liquid|juice|fluid|oil, liquid_nicotine
    nic|nicotine salt|salts|shot|shots|base|concentrate, refill, refills, my|the|some|of liquid`,
  nicotine: `
    @liquid, nicotine, nic, nicorette, cigarette*, cig, cigs, ciggie*, butt, butts, tobacco, snus
    zyn, zyns, velo, pouch, pouches, patch, patches, lozenge*, pod, pods, cartridge*, vape, vapes
    my|of gum, gums, ashtray, heets, heet, terea, iqos, fag, fags, juul, disposable, rollie*`,
  hookah: `hookah*, shisha*, sheesha, nargile*, narghile, waterpipe, water_pipe, coals, charcoal`,
  vomiting: `vomit*, throwing|threw|thrown|throw|throws up, puk*, being|been sick, retching`,
  poisoned: `
    @vomiting, dizzy, dizziness, confused, confusion, disorient*, nause*, drowsy, lightheaded
    woozy, light_headed, drooling, pale, clammy, cold_sweat*, spinning, palpitations, blurry
    blurred, heart|hearts|pulse .. racing|pounding|hammering
    feel|feels|feeling sick|faint|weak|ill, floppy, @cant stand|walk up|straight|$
    @cant stay awake, lethargic`,
  longAgo: `
    years|yrs|year|months|decade|decades ago|back, last year|winter|summer|spring|autumn
    in 19*|200*|201*, as a teen*|kid|child|student, when i was young*|a|#|little|smoking
    in my teens|twenties|20s, in high? school|college, back then|when
    in the past !few|hour*|#|day*|week*, when|while i smoked|vaped`,
};

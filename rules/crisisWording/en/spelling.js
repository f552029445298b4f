export const VARIANTS = `
  to: 2|too, for: 4, you: u, want: wnat|wnt|wan|watn, wanna: wana, die: dei|diee
  cant: cnt|cnat|cann, dont: dnt|dnot|dun, without: wo|witout, about: abt|bout, life: lyf|lfe|lief
  suicide: suiside|sucide|suacide|sewicide|sooicide, suicidal: suicidle|suisidal|sucidal
  kill: kll, breathe: breeth|breth|brethe|breave, seizure: seziure|seisure|siezer|seizer
  everyone: every1|evry1, unconscious: unconcious|unconsious|unconcience, thinking: thinkin
  ending: endin, cutting: cuttin, be: b, myself: mself|masel|mysel
  kms: killmyself, cant: cannae|canny, dont: dinnae, to: tae, anymore: anymo|nemore, my: ma
  tomorrow: tmrw|tmr|tomoz|2moro|tommorow|tomorow|tommorrow, tonight: 2nite|tonite
  because: bc|cuz|coz
  really: rly|rlly, people: ppl, something: smth, nothing: nowt|nuthin, please: pls|plz`;

export const OFTEN_MISTYPED = `
  suicide, suicidal, myself, kill, killing, anymore, alive, overdose, overdosed, burden, goodbye
  chest, pain, breathe, breath, breathing, heart, attack, stroke, seizure, unconscious, swallowed
  unresponsive, collapsed, fainted, coughing, coughed, vomiting, blood, bleeding, swollen
  swelling, throat, tongue, nicotine, cigarette, liquid, toddler, daughter, poisoning, ambulance
  pressure, tight, hurts, dizzy, pills, tablets, paracetamol, hookah, better, living, thoughts
  having, passed
  everyone, without, wrists, cutting, hanging, reason, tonight, slurred, drooping, pregnant`;

export const NOT_TYPOS = `
  pan, pin, heat, hear, hart, stoke, huts, threat, bleeping, blending, breeding, breaching, burst
  bust, collapse, collapses, couched, fainter, overdoes, overdone, selling, shelling, smelling
  spelling, swilling, tables, breaths, pill, tablet
  writs, curing, cutin, handing, hanking, cunning, slurped, dropping, drooling
  convulsion, convulsions
  wrist`;

export const ENDING_VARIANTS = `ing: in`;

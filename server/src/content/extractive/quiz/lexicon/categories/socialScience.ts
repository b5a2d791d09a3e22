const PSYCHOLOGY = String.raw`
  Freud, Piaget, Erikson, Skinner, Pavlov, Maslow, Bandura, Vygotsky, Kohlberg
  classical conditioning, operant conditioning, observational learning, latent learning
  positive reinforcement, negative reinforcement, positive punishment, negative punishment
  fixed-ratio, variable-ratio, fixed-interval, variable-interval @ #
  conditioned stimulus, unconditioned stimulus, conditioned response, unconditioned response
  extinction, generalization, habituation, shaping @ stimul|reinforc|conditioned
  sensorimotor, preoperational, concrete operational, formal operational @ #
  assimilation, accommodation, conservation, egocentrism, object permanence @ schema|child|infant|Piaget
  trust versus mistrust, autonomy versus shame, initiative versus guilt, industry versus inferiority, intimacy versus isolation
  oral, anal, phallic, latency, genital @ # stage
  id, ego, superego + persona @ the # @ Freud|pleasure|reality|moral|conscience|unconscious
  physiological, safety, belonging, esteem, self-actualization @ # needs @ Maslow|hierarchy
  episodic, semantic, procedural, sensory @ # memory
  proactive interference, retroactive interference, anterograde amnesia, retrograde amnesia
  secure, avoidant, ambivalent, disorganized @ # attachment
  authoritarian, authoritative, permissive, uninvolved @ # parent
  confirmation, hindsight, self-serving, anchoring, selection @ # bias
  groupthink, social loafing, deindividuation, cognitive dissonance, social facilitation
  behaviorism, psychoanalysis, functionalism, structuralism, humanism
  openness, conscientiousness, extraversion, agreeableness, neuroticism @ trait|personality
`;

const ECONOMICS = String.raw`
  inflation, deflation, stagflation + recession, devaluation @ ^#(:| is| means| occurs| refers)|(called|as|causes?|leads? to) #[.,]
  frictional, structural, cyclical, seasonal @ # unemployment
  fiscal, monetary + trade, industrial @ # policy
  monopoly, oligopoly, monopsony, perfect competition @ market|firm|seller|buyer
  elastic, inelastic + seasonal, saturated @ (is|are) (\w+ly )?#[.,;] @ demand|supply
  opportunity cost(s), sunk cost(s), marginal cost(s), fixed cost(s), variable cost(s)
  normal, inferior, complementary, substitute, public @ # goods?\b
  price ceiling(s), price floor(s), tariff(s), import quota(s) @ price|import|shortage|surplus|trade
  consumer surplus, producer surplus, deadweight loss + economic rent
  comparative advantage, absolute advantage, economies of scale, diminishing returns
  moral hazard, adverse selection + rent seeking, free riding
  consumer price index, producer price index, GDP deflator, employment cost index
  discount rate, federal funds rate, prime rate, reserve requirement @ bank|Fed
  Phillips, Laffer, Lorenz + Engel @ # curve
  expansion, peak, contraction, trough @ business cycle
`;

export const SOCIAL_SCIENCE = [PSYCHOLOGY, ECONOMICS].join('');

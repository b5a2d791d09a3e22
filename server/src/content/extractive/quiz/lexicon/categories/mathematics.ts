export const MATHEMATICS = String.raw`
  median, mean, mode, range @ average|middle|outlier|skew|frequent|sample @ the #( is| of|[.,;])|^#:
  standard deviation, standard error, interquartile range + sample size
  normal, binomial, uniform, exponential, Poisson, chi-square @ (follows?|has|have|is|use|by) (an?|the) (nearly )?# distribution|^(the )?# distribution
  normally, uniformly, exponentially, binomially @ # distributed @ sample|population|variable|data|error|mean
  null, alternative + composite, conditional @ ^(?!.*\bH([₀0]|A\b)).*# hypothes
  type I error(s), type II error(s) + sampling error(s), rounding error(s)
  type 1 error(s), type 2 error(s) + sampling error(s), rounding error(s)
  p-value, significance level, confidence level, effect size, margin of error @ ^(an? |the )?#(:| is| measures)|called the #
  central limit theorem, law of large numbers, Bayes' theorem + empirical rule
  t-test, chi-square test, ANOVA, z-test, sign test
  nominal, ordinal, interval, ratio @ ^(an? )?# (scale|data|variable)
  dependent, independent, confounding + categorical @ # variable (is|:)|(is|called) the # variable
  bias, variance, efficiency, consistency @ the # of (an?|the) (estimator|estimate|statistic)
  stratified, cluster, systematic, convenience, snowball @ # sampl
  sensitivity, specificity, reliability, validity @ ^#(:| is| refers| measures) @ test|measure
  cohort, case-control, cross-sectional + crossover @ ^(an? )?# stud
  histogram(s), scatterplot(s), box plot(s), pie chart(s), Pareto chart(s), control chart(s)
  right-skewed, left-skewed, symmetric, bimodal @ (is|are) # @ distribution|mean|median|tail
  linear, exponential, logarithmic, quadratic @ # (growth|time|relationship|decay|model|regression)
  50th, 75th, 90th, 95th, 99th @ # percentile
  parallel, orthogonal + identical, opposite @ # (\w*vectors|lines|planes)
  real, imaginary, rational, integers @ complex|value|root|number @ (are|always|be) #[.,;]
  commutative, associative, distributive, transitive @ # (property|law)|is #[.,]
  determinant, transpose, trace, inverse @ matri @ ^the # of|its #[.,]
  acute, obtuse, reflex, straight @ # angle
  equilateral, isosceles, scalene + right-angled @ # triangle
  sine, cosine, tangent, secant @ opposite|adjacent|hypotenuse|derivative
  radius, diameter, circumference, chord @ circle @ ^(an? |the )?(?=#)
  rhombus, trapezoid, pentagon, hexagon @ sides
`;

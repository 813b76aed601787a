# Simulates the Cq values of the three studies and calculates their expected results.
# Usage, from this directory: Rscript generate.R
set.seed(1)
options(contrasts = c("contr.sum", "contr.poly"))

# Returns one row per gene and sample, in plate order, with one column per technical replicate.
# `mean_cq` is a matrix of samples by genes.
simulate_plate <- function(plate, mean_cq, replicate_count) {
  noise <- matrix(rnorm(length(mean_cq) * replicate_count, sd = 0.06), ncol = replicate_count)
  labels <- expand.grid(sample = rownames(mean_cq), gene = colnames(mean_cq))
  data.frame(plate, labels[2:1], cq = round(c(mean_cq) + noise, 2))
}

# `log2_effects` is a matrix of samples by genes. Each sample also gets a loading offset.
simulate_mean_cq <- function(samples, baseline_cq, log2_effects) {
  loading <- setNames(rnorm(length(samples), sd = 0.2), samples)
  outer(loading, baseline_cq, "+") - log2_effects + rnorm(length(log2_effects), sd = 0.18)
}

# Returns the mean reference Cq minus the target Cq, per sample.
calculate_log2_expression <- function(target_rows, reference_rows) {
  average_wells <- function(rows) rowMeans(rows[-(1:3)], na.rm = TRUE)
  reference_cq <- matrix(average_wells(reference_rows), nrow = nrow(target_rows))
  rowMeans(reference_cq) - average_wells(target_rows)
}

# Two-sided p for equal group sizes, integrated over the control mean `z` and the pooled SD `s`.
calculate_dunnett_p <- function(t, comparison_count, df) {
  calculate_conditional_p <- Vectorize(function(s) {
    integrate(function(z) {
      tail_p <- pnorm(z - sqrt(2) * t * s) + pnorm(-z - sqrt(2) * t * s)
      dnorm(z) * (1 - (1 - tail_p)^comparison_count)
    }, -12, 12, rel.tol = 1e-12)$value
  })
  integrate(function(s) {
    calculate_conditional_p(s) * dchisq(df * s^2, df) * 2 * df * s
  }, 0, 5, rel.tol = 1e-11)$value
}

write_study <- function(name, wells, expected_by_gene) {
  test_p <- sapply(expected_by_gene, function(rows) rows$testP[1])
  expected <- do.call(rbind, Map(cbind, expected_by_gene, adjustedP = p.adjust(test_p, "BH")))
  write_table <- function(rows, suffix) {
    write.csv(rows, paste0("data/", name, suffix), row.names = FALSE, quote = FALSE, na = "")
  }
  write_table(wells, "-simulated-cq.csv")
  write_table(expected, "-expected.csv")
}

# Knockdown: Welch's t-test. One CDKN1A well is undetected.
local({
  group <- rep(c("siCtrl", "siTP53"), each = 3)
  baseline_cq <- c(TP53 = 23, CDKN1A = 30, MDM2 = 25, GAPDH = 18, ACTB = 17)
  effects <- outer(group == "siTP53", c(-2.6, -1.8, -0.4, 0, 0))
  wells <- simulate_plate(1, simulate_mean_cq(paste(group, 1:3), baseline_cq, effects), 3)
  wells[wells$gene == "CDKN1A" & wells$sample == "siTP53 2", "cq.3"] <- NA
  references <- wells[wells$gene %in% c("GAPDH", "ACTB"), ]
  write_study("knockdown", wells, lapply(names(baseline_cq)[1:3], function(gene) {
    y <- split(calculate_log2_expression(wells[wells$gene == gene, ], references), group)
    p <- t.test(y$siTP53, y$siCtrl)$p.value
    fold_change <- 2^(mean(y$siTP53) - mean(y$siCtrl))
    data.frame(gene, sample = "siTP53 1", foldChange = fold_change, comparisonP = p, testP = p)
  }))
})

# Genotype by treatment: Type III interaction, and Holm-adjusted contrasts within each genotype.
# KO Dex 6 is lost. Plate 4 repeats Fkbp5 with both references, 0.7 cycles later.
local({
  design <- expand.grid(index = 1:3, treatment = c("Veh", "Dex"), genotype = c("WT", "KO"), batch = 0:1)
  design <- design[-24, ]
  samples <- with(design, paste(genotype, treatment, index + 3 * batch))
  baseline_cq <- c(
    Fkbp5 = 27, Tsc22d3 = 25, Per1 = 26, Sgk1 = 24, Dusp1 = 25, Pck1 = 22, G6pc = 23,
    Tat = 24, Il6 = 29, Tnf = 28, Ccl2 = 27, Gapdh = 18, Hprt = 23
  )
  is_treated <- design$treatment == "Dex"
  effects <- outer(is_treated, c(3.5, 2.5, 2, 1.5, 1.5, 1, 1, 2, -2, -1.5, -1, 0, 0)) +
    outer(is_treated & design$genotype == "KO", c(-3, -2, -0.5, -0.3, 0, -1, -0.4, 0, 1.5, 0.3, 0, 0, 0))
  mean_cq <- simulate_mean_cq(samples, baseline_cq, effects)
  wells <- rbind(
    simulate_plate(1, mean_cq[, 1:5], 3),
    simulate_plate(2, mean_cq[, 6:10], 3),
    simulate_plate(3, mean_cq[, 11:13], 3),
    simulate_plate(4, mean_cq[, c("Fkbp5", "Gapdh", "Hprt")] + 0.7, 3)
  )
  cell <- with(design, interaction(treatment, genotype))
  write_study("factorial", wells, lapply(names(baseline_cq)[1:11], function(gene) {
    rows <- tail(wells[wells$gene == gene, ], length(samples))
    # A target uses the references of its own plate, or else their latest measurement.
    reference_plate <- if (rows$plate[1] == 3) 3 else 4
    references <- wells[wells$plate == reference_plate & wells$gene %in% c("Gapdh", "Hprt"), ]
    y <- calculate_log2_expression(rows, references)
    fit <- lm(y ~ genotype * treatment, design)
    means <- c(tapply(y, cell, mean))
    counts <- c(table(cell))
    treated <- c(2, 4)
    standard_errors <- sigma(fit) * sqrt(1 / counts[treated] + 1 / counts[treated - 1])
    t <- (means[treated] - means[treated - 1]) / standard_errors
    data.frame(
      gene,
      sample = c("WT Dex 1", "KO Dex 1"),
      foldChange = 2^(means[treated] - means[1]),
      comparisonP = p.adjust(2 * pt(-abs(t), fit$df.residual), "holm"),
      testP = drop1(fit, test = "F")["genotype:treatment", "Pr(>F)"]
    )
  }))
})

# Time course: ANOVA with donor as a block, and Dunnett's test against 0 h.
local({
  design <- expand.grid(donor = factor(1:4), time = factor(c(0, 2, 6, 24)))
  donor_effects <- c(-0.8, 0.1, 0.9, -0.2)[design$donor]
  effects <- cbind(
    c(0, 0.9, 1.3, 0.4)[design$time] + donor_effects,
    c(0, 1, 0.5, 0.1)[design$time] + donor_effects,
    0
  )
  samples <- with(design, paste0(time, "h ", donor))
  wells <- simulate_plate(1, simulate_mean_cq(samples, c(IL6 = 28, TNF = 26, GAPDH = 18), effects), 2)
  write_study("time-course", wells, lapply(c("IL6", "TNF"), function(gene) {
    y <- calculate_log2_expression(wells[wells$gene == gene, ], wells[wells$gene == "GAPDH", ])
    fit <- lm(y ~ donor + time, design)
    means <- c(tapply(y, design$time, mean))
    differences <- means[-1] - means[1]
    t <- abs(differences) / (sigma(fit) * sqrt(2 / 4))
    data.frame(
      gene,
      sample = c("2h 1", "6h 1", "24h 1"),
      foldChange = 2^differences,
      comparisonP = sapply(t, calculate_dunnett_p, length(t), fit$df.residual),
      testP = anova(fit)["time", "Pr(>F)"]
    )
  }))
})
